import { fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@/domain/time';
import { happen, item, launchApp, openTab, pass, relaunch, tap, type } from '@test/app';
import { startSession } from '@test/flows';
import { createPhone } from '@test/phone';

test('unplugged, Start says what to do', async () => {
  (await launchApp()).ports.battery.set({ isPlugged: false });
  await startSession();
  expect(screen.getByText(/Plug the phone into a charger/)).toBeOnTheScreen();
});

test('until there is an estimate, it says what is still needed', async () => {
  await launchApp();
  await startSession();
  await pass(MINUTE_MS);
  expect(
    screen.getByText('An estimate needs 4 more minutes and a further rise of 1%.'),
  ).toBeOnTheScreen();
});

test('with no record it gives %/min only, and prompts for an import', async () => {
  await launchApp();
  await startSession();
  await pass(6 * MINUTE_MS);
  expect(item('Speed')).toHaveTextContent(/1\.0%\/min/);
  expect(item('Current')).toHaveTextContent(/Not available/);
  expect(screen.getByText('Import a record for mA and W')).toBeOnTheScreen();
});

test('a session goes on in another tab', async () => {
  await launchApp();
  await startSession();
  await openTab('Tests');
  await pass(6 * MINUTE_MS);
  await openTab('Charging');
  expect(screen.getByText('46% · 6 min')).toBeOnTheScreen();
});

test('a session goes on when Android mounts the app anew', async () => {
  const phone = await launchApp();
  await startSession();
  await screen.unmount();
  await launchApp(phone);
  await openTab('Charging');
  expect(await screen.findByText('Session running')).toBeOnTheScreen();
});

test('a double tap on Start makes one session', async () => {
  const phone = await launchApp();
  await openTab('Charging');
  const start = screen.getByRole('button', { name: 'Start Session' });
  phone.ports.battery.power = slowed(phone.ports.battery.power);
  await fireEvent.press(start);
  await fireEvent.press(start);
  await pass(1000);
  expect(await phone.rows('chargeSession')).toHaveLength(1);
});

const slowed = (answer) => () => new Promise((resolve) => setTimeout(resolve, 200)).then(answer);

test('time in the background is marked on the chart', async () => {
  const { system } = (await launchApp()).ports;
  await startSession();
  await happen(() => system.setInFront(false));
  await pass(5 * MINUTE_MS);
  await happen(() => system.setInFront(true));
  expect(screen.getByText(/^Gap: 5 min/)).toBeOnTheScreen();
});

test('a session cut off by a force-quit is in the history after a relaunch', async () => {
  const phone = await launchApp();
  await startSession();
  await pass(6 * MINUTE_MS);
  await relaunch(phone);
  await openTab('Charging');
  expect(await screen.findByRole('button', { name: /40% to 46%.*1\.0%\/min/ })).toBeOnTheScreen();
});

test('Android’s measured current stands beside the estimate', async () => {
  await launchApp(createPhone({ system: 'android' }));
  await startSession();
  expect(screen.getByText(/own gauge measured 2,520 mA/)).toBeOnTheScreen();
});

test('of two chargers, the faster is named', async () => {
  const { battery } = (await launchApp()).ports;
  for (const pctPerMin of [0.5, 2]) {
    battery.set({ levelPct: 40, pctPerMin });
    await startSession();
    await pass(16 * MINUTE_MS);
    await tap('Stop');
  }
  await tap(/40% to 72%/);
  await tap('Name the charger');
  await type('Charger name', 'Big plug');
  await tap('Save');
  await tap('Compare with another');
  await tap(/40% to 48%/);
  expect(await screen.findByText('Big plug is faster')).toBeOnTheScreen();
});
