import { loadOverview } from '@/services/battery/overview.service';
import { loadCharge, loadSessionPage } from '@/services/charging/history.service';
import { loadConfigs } from '@/services/configs/configs.service';
import { loadReportPage } from '@/services/inspection/reports.service';
import { readScanSummary } from '@/services/storage/results.service';
import { BACKUP, everyRow, usedPhone } from './fixture';
import { createServices } from './phone';

async function restoredPhone() {
  const phone = await createServices();
  await phone.importFile(BACKUP, { yes: true });
  return phone;
}

describe.each([
  ['database 6', usedPhone],
  ['backup 1', restoredPhone],
])('%s', (_format, open) => {
  test('opens with every row and value', async () => {
    const tables = Object.entries(JSON.parse(BACKUP.content)).filter(([, rows]) =>
      Array.isArray(rows),
    );
    expect(tables.every(([, rows]) => rows.length > 0)).toBe(true);
    expect(await everyRow(await open())).toMatchObject(Object.fromEntries(tables));
  });

  test('gives its battery history', async () => {
    const { device, trend } = await loadOverview((await open()).context, null);
    expect([device.name, trend.length]).toEqual(['iPhone 15', 3]);
  });

  test('gives its charging session with its curve', async () => {
    const { context } = await open();
    const [{ id }] = await loadSessionPage(context, 0);
    const { session, curve } = await loadCharge(context, id);
    expect([session.chargerName, curve.plateaus.length]).toEqual(['Café plug, “20 W”', 7]);
  });

  test('gives its report with its note', async () => {
    const [{ items }] = await loadReportPage((await open()).context, 0);
    expect(items[0]).toMatchObject({ item: 'display', result: 'fail', note: 'Line at the top' });
  });

  test('gives its configuration', async () => {
    expect(await loadConfigs((await open()).context)).toMatchObject([
      { entries: { modelId: 'SM-S918B' } },
    ]);
  });
});

test('database 6 gives its photo scan', async () => {
  const { kinds } = await readScanSummary((await usedPhone()).context);
  expect(kinds.duplicatePhoto.foundCount).toBe(3);
});
