import { screen } from '@testing-library/react-native';
import { happen, item, launchApp, openTab, pass } from '@test/app';
import { createPhone } from '@test/phone';

const TILES = [
  { title: 'CPU', source: 'cpu', value: /20%/ },
  { title: 'Memory', source: 'memory', value: /3\.6 GBused of 6\.0 GB/ },
  { title: 'Frame rate', source: 'countFrames', value: /60 FPS/ },
  { title: 'Thermal state', source: 'thermal', value: /Normal/ },
  { title: 'Network', source: 'network', value: /Wi-Fi/ },
  { title: 'Free storage', source: 'diskSpace', value: /41\.2 GB/ },
];

async function openMonitor(phone) {
  const launched = await launchApp(phone);
  await openTab('Monitor');
  await pass(2000);
  return launched;
}

describe.each(TILES)('the $title tile', ({ title, source, value }) => {
  test('shows its value', async () => {
    await openMonitor();
    expect(item(title)).toHaveTextContent(value);
  });

  test('reads Not available when the system gives none', async () => {
    (await openMonitor()).ports.monitor[source] = async () => null;
    await pass(2000);
    expect(item(title)).toHaveTextContent(`${title}Not available`);
  });

  test('alone drops its old value when its source hangs', async () => {
    (await openMonitor()).faults[title] = 'hangs';
    await pass(4000);
    expect(item('Not available')).toHaveTextContent(`${title}Not available`);
  });
});

test('on Android the CPU tile says that it counts this app only', async () => {
  await openMonitor(createPhone({ system: 'android' }));
  expect(item('CPU')).toHaveTextContent(/20%This app only/);
});

test('a connection that does not reach the internet says so', async () => {
  const phone = createPhone({ system: 'android' });
  phone.ports.monitor.settings.network.isReachable = false;
  await openMonitor(phone);
  expect(screen.getByText('Internet not reachable')).toBeOnTheScreen();
});

test.each([
  ['another tab is opened', () => openTab('Tests')],
  ['the app goes to the background', ({ system }) => happen(() => system.setInFront(false))],
])('nothing is read once %s', async (_case, hide) => {
  const { ports } = await openMonitor();
  await hide(ports);
  const cpu = jest.spyOn(ports.monitor, 'cpu');
  await pass(10_000);
  expect(cpu).not.toHaveBeenCalled();
});
