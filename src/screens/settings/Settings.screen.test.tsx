import { readFileSync, writeFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { openNodeSql } from '@dev/node/sql';
import { importFiles, launchApp, openTab, tap } from '@test/app';
import { copyOfDatabase } from '@test/fixture';
import { createPhone, plainFile } from '@test/phone';

/** Launches on the fixture's bytes after `spoil` has been at them. */
async function launchOn(spoil) {
  const path = copyOfDatabase();
  const bytes = readFileSync(path);
  spoil(bytes);
  writeFileSync(path, bytes);
  const phone = await launchApp(createPhone({ sql: openNodeSql(path) }));
  return { ...phone, isUntouched: () => readFileSync(path).equals(bytes) };
}

const USER_VERSION_OFFSET = 60;

test('a database from a newer version is explained and left untouched', async () => {
  const { isUntouched } = await launchOn((bytes) => bytes.writeUInt32BE(999, USER_VERSION_OFFSET));
  expect(screen.getByText('Your data is from a newer Cellgauge')).toBeOnTheScreen();
  expect(isUntouched()).toBe(true);
});

test('a damaged database is explained and left untouched', async () => {
  const { isUntouched } = await launchOn((bytes) => bytes.fill(7, 0, 200));
  expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
  expect(isUntouched()).toBe(true);
});

test('damage deep in the file leads to the same help once it is met', async () => {
  await launchOn((bytes) => bytes.fill(7, 4096, 8192));
  expect(await screen.findByText('Your data could not be opened')).toBeOnTheScreen();
});

test('starting afresh sets the damaged file aside and opens the app', async () => {
  const { databaseFile } = (await launchOn((bytes) => bytes.fill(7))).ports;
  databaseFile.setAside.mockImplementation(async () =>
    databaseFile.open.mockResolvedValue(openNodeSql()),
  );
  await tap('Start afresh');
  await tap('Start empty');
  expect(await screen.findByText('How to export a log')).toBeOnTheScreen();
});

test('a crash in one screen leaves the others usable', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await launchApp();
  phone.ports.monitor.network = async () => ({ type: { not: 'text' } });
  await openTab('Monitor');
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  await openTab('Tests');
  expect(await screen.findByText('Hardware self-test')).toBeOnTheScreen();
});

test('a failed write is told in a toast', async () => {
  const phone = await launchApp();
  await phone.sql.exec('PRAGMA query_only = ON');
  await openTab('Tests');
  await tap('Start Manual Test');
  await tap('I understand');
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
});

test('the temperature unit starts as the locale’s', async () => {
  await launchApp(createPhone({ temperatureUnit: 'fahrenheit' }));
  await tap('Settings');
  expect(screen.getByRole('radio', { name: 'Fahrenheit (°F)' })).toBeChecked();
});

test('Clear all data empties the database, the settings and the cache', async () => {
  const phone = await launchApp();
  await importFiles(phone, [plainFile()]);
  phone.disk.set('cache://exports/report.csv', new Uint8Array(1));
  await tap('Settings');
  await tap('Fahrenheit (°F)', 'radio');
  await tap('Clear all data');
  await tap('Delete');

  expect(await phone.rows('batteryRecord')).toEqual([]);
  expect([...phone.ports.keyValue.values.values()].join()).not.toContain('fahrenheit');
  expect(phone.disk.size).toBe(0);
});
