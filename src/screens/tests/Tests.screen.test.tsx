import { fireEvent, screen } from '@testing-library/react-native';
import {
  happen,
  importFiles,
  item,
  launchApp,
  openTab,
  pass,
  relaunch,
  tap,
  type,
} from '@test/app';
import { passItems, startManualTest } from '@test/flows';
import { plainFile } from '@test/phone';
import { TEST_ITEMS } from '@/domain/inspection/report';

async function openItem(name, hardwareState = {}) {
  const phone = await launchApp();
  Object.assign(phone.hardware.state, hardwareState);
  await startManualTest();
  await passItems(TEST_ITEMS.indexOf(name));
  return { ...phone.hardware, ...phone };
}

test('Auto Check tells a missing sensor from a silent one', async () => {
  Object.assign((await launchApp()).hardware.state.sensors, {
    barometer: 'absent',
    gyroscope: 'silent',
  });
  await openTab('Tests');
  await tap(/^Auto Check/);
  expect(item('Barometer')).toHaveTextContent(/Not in this phone/);
  expect(item('Gyroscope')).toHaveTextContent(/No answer/);
});

test('the disclaimer is acknowledged only once', async () => {
  await relaunch(await openItem('display'));
  await openTab('Tests');
  await tap('Start another test');
  expect(await screen.findByRole('heading', { name: 'Display' })).toBeOnTheScreen();
});

test('a double tap on Pass does not pass the next item too', async () => {
  await openItem('touch');
  await fireEvent.press(screen.getByRole('button', { name: 'Pass' }));
  await pass(1000);
  expect(screen.getByRole('heading', { name: 'Touch' })).toBeOnTheScreen();
});

test('the display is at full brightness only during its six fills', async () => {
  const { state } = await openItem('display');
  await tap('Show the colours');
  expect(state.brightness).toBe(1);
  for (const colour of ['Red', 'Green', 'Blue', 'White', 'Grey', 'Black'])
    await tap(new RegExp(colour));
  expect(state.brightness).toBe(0.4);
});

test('leaving the app during a fill restores the brightness', async () => {
  const { state, ports } = await openItem('display');
  await tap('Show the colours');
  await happen(() => ports.system.setInFront(false));
  expect(state.brightness).toBe(0.4);
});

test('the touch grid counts the cells that were missed', async () => {
  await openItem('touch');
  await tap('Open the grid');
  const nativeEvent = { locationX: 1, locationY: 1 };
  await fireEvent(screen.getByLabelText('Touch grid'), 'responderMove', { nativeEvent });
  expect(screen.getByText('97 of 98 cells missed')).toBeOnTheScreen();
});

test('leaving the rear camera releases it, torch and all', async () => {
  const { state } = await openItem('rearCamera');
  await tap('Turn the torch on');
  expect(state.openCamera).toEqual({ facing: 'back', isTorchOn: true });
  await tap('Go back');
  expect(state.openCamera).toBeNull();
});

test('a camera that never starts says so', async () => {
  await openItem('frontCamera', { cameraStart: 'hangs' });
  await pass(6000);
  expect(screen.getByText(/did not start/)).toBeOnTheScreen();
});

test.each([
  ['frontCamera', { isCameraAllowed: false }],
  ['microphone', { isMicrophoneAllowed: false }],
])('a denied permission marks %s Fail, with its note', async (name, denial) => {
  const { rows } = await openItem(name, denial);
  expect(await rows('testItemResult')).toContainEqual(
    expect.objectContaining({ item: name, result: 'fail', note: 'Permission denied' }),
  );
});

test('a denied item can be retested once it is allowed', async () => {
  const { state } = await openItem('frontCamera', { isCameraAllowed: false });
  state.isCameraAllowed = true;
  await tap('Retest');
  expect(state.openCamera).toMatchObject({ facing: 'front' });
});

test('the speaker plays left, then right', async () => {
  const { state } = await openItem('speaker');
  await tap('Play the tone');
  await pass(3000);
  expect(state.sounds).toEqual(['left', 'right']);
});

test('a tone that never plays says so', async () => {
  (await openItem('speaker')).faults.Speaker = 'hangs';
  await tap('Play the tone');
  await pass(15_000);
  expect(screen.getByText(/did not start/)).toBeOnTheScreen();
});

test('the recording is played back, then deleted', async () => {
  const { state } = await openItem('microphone');
  await tap('Start recording');
  await pass(6000);
  expect(state).toMatchObject({ sounds: ['recording'], hasRecording: false });
});

test('moving on in the middle of a recording deletes it unplayed', async () => {
  const { state } = await openItem('microphone');
  await tap('Start recording');
  await tap('Skip');
  await pass(200);
  expect(state).toMatchObject({ sounds: [], hasRecording: false });
});

test('volume up is seen even on a phone that was at full volume', async () => {
  const { pressVolume } = await openItem('buttons');
  await pass(1000);
  await happen(() => pressVolume('up'));
  expect(item('Volume up')).toHaveTextContent(/Pressed/);
  expect(item('Volume down')).toHaveTextContent(/Waiting/);
});

test('the volume is put back after the buttons test', async () => {
  const { state } = await openItem('buttons');
  await pass(1000);
  await tap('Pass');
  expect(state.volume).toBe(1);
});

test('a pointer to a report that does not exist yields to the database', async () => {
  const phone = await openItem('touch');
  phone.ports.keyValue.set('testInProgress', 'gone');
  await relaunch(phone);
  await openTab('Tests');
  expect(await screen.findByText('Next: Touch')).toBeOnTheScreen();
});

describe('the shared PDF', () => {
  test('shows a note as text', async () => {
    const { shared } = await openItem('buttons');
    await type('Note', '<img src=x> & more');
    await tap('Skip');
    await tap('Share PDF');
    expect(shared[0].html).toContain('&lt;img src=x&gt; &amp; more');
  });

  test('gives this phone’s battery health with its date', async () => {
    const phone = await launchApp();
    await importFiles(phone, [plainFile({ date: '2026-12-24' })]);
    await startManualTest();
    await passItems(8);
    await tap('Share PDF');
    expect(phone.shared[0].html).toMatch(/90\.0%[^]*Dec 24, 2026/);
  });

  test('shows a toast when it cannot be made', async () => {
    const { faults } = await openItem('buttons');
    faults['Share sheet'] = 'refuses';
    await tap('Pass');
    await tap('Share PDF');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be exported/);
  });
});
