import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { chromium } from 'playwright-core';

const PORT = process.env.PORT ?? '8099';
const ADDRESS = `http://localhost:${PORT}`;
const START_LIMIT_S = 120;
// The first page waits for the whole app to be bundled.
const BUNDLE_LIMIT_MS = 600_000;

/** Runs `npm run dev` and opens it in Chromium, at the size of a phone. */
export async function withPreview(visit) {
  const env = { ...process.env, BROWSER: 'none', CI: '1', EXPO_UNSTABLE_HEADLESS: '1' };
  const server = spawn('npm', ['run', 'dev', '--', '--port', PORT], {
    env,
    detached: true,
    stdio: 'ignore',
  });
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    await serverStarted();
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 2,
      locale: 'en-US',
    });
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.message));
    await page.goto(ADDRESS, { timeout: BUNDLE_LIMIT_MS });
    await visit(page, errors);
  } finally {
    await browser.close();
    process.kill(-server.pid);
  }
}

function findChromium() {
  const onPath = process.env.PATH.split(delimiter).map((folder) => join(folder, 'chromium'));
  return process.env.CHROMIUM ?? onPath.find(existsSync);
}

async function serverStarted() {
  for (let waited = 0; waited < START_LIMIT_S; waited++) {
    if (await fetch(`${ADDRESS}/status`).catch(() => null)) return;
    await sleep(1000);
  }
  throw new Error('The dev server did not start.');
}
