import { fireEvent, screen } from '@testing-library/react-native';
import Papa from 'papaparse';
import { DISCLAIMERS } from '@/domain/disclaimers';
import { MINUTE_MS } from '@/domain/time';
import { happen, importFiles, item, launchApp, openTab, pass, relaunch, tap } from './app';
import { compareTwoConfigs, passItems, startManualTest, startSession } from './flows';
import { plainFile, sample } from './phone';

test('1: a fresh install shows the import guide and no charts', async () => {
  await launchApp();
  expect(screen.getByText('How to export a log')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
  expect(screen.queryByRole('img')).toBeNull();
});

test('2: a file with 2700 of 3000 mAh and 412 cycles shows 90.0% and 412', async () => {
  await importFiles(await launchApp(), [sample('ios-analytics/plain.json')]);
  expect(screen.getByRole('img', { name: /^Battery health 90\.0%/ })).toBeOnTheScreen();
  expect(item('Cycles')).toHaveTextContent(/^412/);
});

test('3: a text file without battery keys is refused and makes no record', async () => {
  const phone = await launchApp();
  await importFiles(phone, [sample('ios-analytics/no-battery-keys.txt')]);
  expect(screen.getByText('No battery data found in this file.')).toBeOnTheScreen();
  expect(await phone.rows('batteryRecord')).toEqual([]);
});

test('4: 40% to 50% in ten minutes is 1.0%/min, 1800 mA and 6.9 W, with the disclaimer', async () => {
  await importFiles(await launchApp(), [plainFile({ fullChargeCapacity: 3000, voltage: 3850 })]);
  await startSession();
  await pass(10 * MINUTE_MS - 200);
  await tap('Stop');

  expect(item('Speed')).toHaveTextContent(/^1\.0%\/min/);
  expect(item('Current')).toHaveTextContent(/^1,800 mA/);
  expect(item('Battery power')).toHaveTextContent(/^6\.9 W/);
  expect(screen.getByText(DISCLAIMERS.charging)).toBeOnTheScreen();
});

test('5: unplugging at three minutes aborts the session, with no estimate', async () => {
  const phone = await launchApp();
  await startSession();
  await pass(3 * MINUTE_MS);
  await happen(() => phone.ports.battery.set({ isPlugged: false }));

  expect(await screen.findByText('Aborted')).toBeOnTheScreen();
  expect(screen.queryByText(/\d%\/min/)).toBeNull();
  expect(await phone.rows('chargeSession')).toMatchObject([
    { state: 'aborted', avgPctPerMin: null },
  ]);
});

test('6: two screen-on samples give no range, and the low-confidence note', async () => {
  const usage = ['05', '06'].map((day) => ({
    scenario: 'screenOn',
    startAt: `2027-01-${day}T10:00:00Z`,
    endAt: `2027-01-${day}T12:00:00Z`,
    levelDropPct: 20,
  }));
  await importFiles(await launchApp(), [plainFile({ usage })]);

  expect(item('2 samples')).toHaveTextContent('Screen onNeeds 3 samples2 samples');
  expect(screen.getByText('Low confidence')).toBeOnTheScreen();
});

test('7: a denied photo permission gives the explanation and Open Settings', async () => {
  const phone = await launchApp();
  phone.ports.media.settings.access = 'denied';
  await openTab('Storage');
  await tap('Scan');

  expect(screen.getByText(/needs to see your photos/)).toBeOnTheScreen();
  await tap('Open Settings');
  expect(phone.host.openSettings).toHaveBeenCalled();
});

test('8: after a force-quit at the speaker item, Resume continues there', async () => {
  const phone = await launchApp();
  await startManualTest();
  await passItems(4);

  await relaunch(phone);
  await openTab('Tests');
  await tap('Resume');
  expect(await screen.findByRole('heading', { name: 'Speaker' })).toBeOnTheScreen();
});

test('9: retesting vibration as Fail changes vibration alone', async () => {
  const phone = await launchApp();
  await startManualTest();
  await passItems(8);
  const others = async () =>
    (await phone.rows('testItemResult')).filter((row) => row.item !== 'vibration');
  const before = await others();

  await tap('Retest Vibration');
  await tap('Fail');
  expect(item('Vibration')).toHaveTextContent('VibrationFail');
  expect(await others()).toEqual(before);
});

test('10: a report deleted in the list disappears, and stays gone after a relaunch', async () => {
  const phone = await launchApp();
  await startManualTest();
  await passItems(8);
  await tap('Go back');
  expect(screen.getByText(/8 passed/)).toBeOnTheScreen();

  // Jest has no layout to drag across, so this is the swipe's accessible twin. The tour swipes.
  const row = screen.getByRole('button', { name: /8 passed/ });
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await pass(100);
  expect(screen.queryByText(/8 passed/)).toBeNull();

  await relaunch(phone);
  await openTab('Tests');
  expect(await screen.findByText('Hardware self-test')).toBeOnTheScreen();
  expect(screen.queryByText(/8 passed/)).toBeNull();
});

test('11: Export CSV offers a file with one row for each item', async () => {
  const phone = await launchApp();
  await startManualTest();
  await passItems(8);
  await tap('Export CSV');

  const [{ fileName, text }] = phone.shared;
  expect(fileName).toMatch(/\.csv$/);
  expect(Papa.parse(text, { header: true }).data.map((row) => row.Item)).toEqual([
    'Display',
    'Touch',
    'Front camera',
    'Rear camera',
    'Speaker',
    'Microphone',
    'Vibration',
    'Buttons',
  ]);
});

test('12: comparing two configurations highlights the keys that differ', async () => {
  await compareTwoConfigs(await launchApp());
  expect(item('System version')).toHaveTextContent(/Changed.*18\.6\.2.*26\.0\.1/);
  expect(item('Model identifier')).not.toHaveTextContent(/Changed/);
});
