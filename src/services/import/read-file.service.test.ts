import expected from '@dev/samples/ios-analytics/expected.json';
import { analyticsLog } from '@dev/generate/analytics-log';
import { createPhone, inspect, sample, sampleText, unwatched } from '@test/phone';
import { readFile } from './read-file.service';

test.each(Object.entries(expected))('%s gives its expected values', async (name, values) => {
  expect(await inspect(sample(`ios-analytics/${name}`).content)).toMatchObject(values);
});

test.each([
  ['crash.ips', /crash report/],
  ['cut-off-in-only-battery-event.ips.ca.synced', /cut off/],
  ['no-battery-event.ips.ca.synced', /no battery entry on this day/],
])('the refusal of %s names its cause', async (name, cause) => {
  expect((await inspect(sampleText(`ios-analytics/${name}`))).cause).toMatch(cause);
});

test('a log of many chunks reads the same as a small one', async () => {
  const log = (sizeBytes) => analyticsLog({ day: '2027-01-05', sizeBytes }).content;
  expect(await inspect(log(1e6))).toEqual(await inspect(log(0)));
});

test('a zero is a cycle count, and gives 100.0% on a new battery', async () => {
  const text = 'Design Capacity: 3561\nFull Charge Capacity: 3561\nCycle Count: 0';
  expect(await inspect(text)).toMatchObject({ cycleCount: 0, healthPct: 100 });
});

async function readEndlessLog(sizeBytes) {
  const line = '{"message":{"Count":1},"name":"Other"}\n';
  const chunk = new TextEncoder().encode(line.repeat(6000));
  const read = jest.fn(async () => chunk);
  const files = { open: async () => ({ sizeBytes, read, close: async () => {} }) };
  const { message } = await readFile({ ...createPhone().ports, files }, 'log', unwatched());
  return { message, reads: read.mock.calls.length };
}

test('a file over 50 MB is refused after a look at its start', async () => {
  expect(await readEndlessLog(51 * 2 ** 20)).toEqual({
    message: 'This file is larger than 50 MB.',
    reads: 1,
  });
});

test('a file over 50 MB is refused even when the system states no size', async () => {
  expect((await readEndlessLog(null)).message).toBe('This file is larger than 50 MB.');
});
