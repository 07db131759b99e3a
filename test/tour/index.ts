// Walks through all five tabs as a new user would. With --screenshots it also makes the README's.
import assert from 'node:assert/strict';
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';
import { withPreview } from './preview';

const SCREENSHOTS = 'docs/screenshots';
const TOUCH_TARGET = 44;
const SETTLE_MS = 700;

function userOf(page) {
  const control = (name, role) =>
    page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
  return {
    page,
    tap: (name, role = 'button') => control(name, role).click(),
    see: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    async look(name, colorScheme) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      assert.deepEqual(await poorControls(page), [], `Controls on “${name}” lack a name or size.`);
      if (process.argv.includes('--screenshots'))
        await saveScreenshot(page, `${name}-${colorScheme}`);
    },
  };
}

async function poorControls(page) {
  const controls = await page
    .locator(':is([role=button], [role=tab], [role=radio], [role=checkbox]):visible')
    .evaluateAll((nodes) =>
      nodes.map((node) => ({
        name: node.ariaLabel ?? node.textContent,
        size: Math.min(node.offsetWidth, node.offsetHeight),
      })),
    );
  return controls.filter(({ name, size }) => !name || size < TOUCH_TARGET);
}

async function saveScreenshot(page, name) {
  mkdirSync(SCREENSHOTS, { recursive: true });
  const picture = await page.screenshot({ style: '.preview-tab { display: none }' });
  await sharp(picture).png({ palette: true }).toFile(`${SCREENSHOTS}/${name}.png`);
}

async function battery({ tap, see, look }) {
  await see('How to export a log');
  await tap('Dev');
  await tap('Load two weeks of history');
  await tap(/^This phone/);
  await see('14 added');
  await tap('Dismiss');
  await see('14 samples');
  await look('battery', 'dark');
}

async function charging({ tap, see, look }) {
  await tap('Charging', 'tab');
  await tap('Start Session');
  await see(/^[5-9]\d% · /);
  await see('1.0%/min');
  await look('charging', 'light');
  await tap('Stop');
  await see('Last session');
}

async function monitor({ page, tap, see, look }) {
  await tap('Monitor', 'tab');
  await see('Whole phone, all cores');
  // Lets the sparklines grow.
  await page.waitForTimeout(12_000);
  await look('monitor', 'dark');
}

async function storage({ tap, see, look }) {
  await tap('Storage', 'tab');
  await tap('Scan');
  await see('Scan again');
  await tap(/^Similar photos/);
  await tap('Select all');
  await look('storage', 'light');
  await tap('Delete');
  await tap('Allow');
  await see(/items deleted/);
  await tap('Done');
  await tap('Go back');
}

async function tests({ page, tap, see, look }) {
  await tap('Tests', 'tab');
  await tap('Start Manual Test');
  await tap('I understand');
  for (let step = 1; step <= 8; step++) {
    await page.getByLabel(`Step ${step} of 8`).waitFor();
    await tap(step === 7 ? 'Fail' : 'Pass');
  }
  await see('Share PDF');
  await look('tests', 'dark');
  await tap('Go back');
}

async function swipeToDelete({ page, tap, see }) {
  const report = page.getByText(/^7 passed/);
  await report.hover();
  const { y } = await report.boundingBox();
  await page.mouse.move(300, y);
  await page.mouse.down();
  await page.mouse.move(120, y, { steps: 12 });
  await page.mouse.up();
  await tap(/^Delete the report/);
  await report.waitFor({ state: 'detached' });

  await page.reload();
  await tap('Tests', 'tab');
  await see('Hardware self-test');
  assert.equal(await report.count(), 0);
}

async function deviceInfo({ tap, see }) {
  await tap('Device Info');
  await tap('Import Diagnosis');
  await tap('sysdiagnose-before.tar.gz');
  await tap(/Add it as a new device/);
  await tap(/iOS 18\.6\.2/);
  await see('iPhone14,5');
}

void withPreview(async (page, errors) => {
  for (const step of [battery, charging, monitor, storage, tests, swipeToDelete, deviceInfo]) {
    await step(userOf(page));
    assert.deepEqual(errors, []);
    console.log(`✓ ${step.name}`);
  }
});
