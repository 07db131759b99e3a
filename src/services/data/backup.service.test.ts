import Papa from 'papaparse';
import { analyticsHistory } from '@dev/generate/analytics-log';
import { BACKUP, everyRow, usedPhone } from '@test/fixture';
import { createServices, plainFile, sample, TODAY } from '@test/phone';
import { loadYardsticks } from '../charging/history.service';
import { findResumable } from '../inspection/reports.service';
import { shareBackup, shareRecordsCsv } from './backup.service';

const UNITS = { temperature: 'fahrenheit', bytes: 'binary' };
const edited = (from, to) => ({ ...BACKUP, content: BACKUP.content.replace(from, to) });

test('a backup restored on an empty phone backs up to the same file', async () => {
  const [old, fresh] = [await usedPhone(), await createServices()];
  await shareBackup(old.context, UNITS);
  await fresh.importFile({ name: 'backup', content: old.shared[0].text }, { yes: true });
  await shareBackup(fresh.context, UNITS);
  expect(fresh.shared[0].text).toBe(old.shared[0].text);
});

test('restoring what is already there changes nothing', async () => {
  const phone = await usedPhone();
  const before = await everyRow(phone);
  expect((await phone.importFile(BACKUP)).kind).toBe('restored');
  expect(await everyRow(phone)).toEqual(before);
});

test('a log that both phones imported is not doubled', async () => {
  const phone = await createServices();
  await phone.importFile(analyticsHistory(3, TODAY)[0]);
  await phone.importFile(BACKUP);

  const { device, batteryRecord, usageSample } = JSON.parse(BACKUP.content);
  expect(await phone.rows('device')).toHaveLength(device.length);
  expect(await phone.rows('batteryRecord')).toHaveLength(batteryRecord.length);
  expect(await phone.rows('usageSample')).toHaveLength(usageSample.length);
});

test('on another phone, the old phone’s battery is not taken for this one', async () => {
  const phone = await createServices({ system: 'android' });
  await phone.importFile(BACKUP);
  expect((await phone.rows('device')).map((device) => device.isThisPhone)).toEqual([0, 0]);
});

test('on another phone, the old phone’s session is not the peak', async () => {
  const phone = await createServices({ system: 'android' });
  await phone.importFile(edited(/"uncertainty":[\d.]+/, '"uncertainty":0.1'));
  expect((await loadYardsticks(phone.context)).peak).toBeNull();
});

test('a duplicate in the backup does not double the drain of a record that is here', async () => {
  const [old, fresh] = [await createServices(), await createServices()];
  const day = (number) => sample(`ios-analytics/repeat-day${number}.ips.ca.synced`);
  for (const file of [day(2), day(2)]) await old.importFile(file, { yes: true });
  await shareBackup(old.context, UNITS);

  await fresh.importFile(day(1));
  await fresh.importFile({ name: 'backup', content: old.shared[0].text });
  expect(await fresh.rows('usageSample')).toHaveLength(2);
});

test('a session that is still running stays out of the backup', async () => {
  const phone = await usedPhone();
  await phone.sql.run("UPDATE chargeSession SET state = 'running'");
  await shareBackup(phone.context, UNITS);
  expect(JSON.parse(phone.shared[0].text)).toMatchObject({ chargeSession: [], chargeSample: [] });
});

test('on another phone, the old phone’s unfinished test cannot be resumed', async () => {
  const phone = await createServices({ system: 'android' });
  await phone.importFile(BACKUP);
  expect(await findResumable(phone.context)).toBeNull();
});

test.each([
  ['from a newer version', edited('"version": 1', '"version": 2'), /newer Cellgauge/],
  ['cut off', { ...BACKUP, content: BACKUP.content.slice(0, 3000) }, /cut off/],
  ['with an impossible value', edited('"cycleCount":400', '"cycleCount":-4'), /cycleCount/],
  ['with a row missing', edited(/\{"id":"[^"]+","name":"iPhone 15".*\n/, ''), /missing/],
])('a backup %s is refused whole, with the cause', async (_case, file, cause) => {
  const phone = await createServices();
  const outcome = await phone.importFile(file);
  expect(`${outcome.message} ${outcome.cause}`).toMatch(cause);
  expect(await phone.rows('device')).toEqual([]);
});

test('the records’ CSV has health, empty cells for the unknown, and file names as text', async () => {
  const phone = await createServices();
  await phone.importFile({ ...plainFile(), name: '=cmd.json' });
  await shareRecordsCsv(phone.context);
  expect(Papa.parse(phone.shared[0].text, { header: true }).data).toMatchObject([
    { healthPct: '90', cycleCount: '412', voltageMv: '', sourceFileName: "'=cmd.json" },
  ]);
});
