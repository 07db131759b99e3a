import { fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS } from '@/domain/time';
import { analyticsHistory, analyticsLog } from '@dev/generate/analytics-log';
import { happen, importFiles, item, launchApp, relaunch, tap, type } from '@test/app';
import { createPhone, plainFile, sample, TODAY } from '@test/phone';

async function withTwoWeeks() {
  const phone = await launchApp();
  await happen(() => phone.shareToApp(analyticsHistory(14, TODAY)));
  await tap(/^This phone/);
  await screen.findByText('14 added');
  return phone;
}

test('a shared log shows its health once the user confirms the phone', async () => {
  const phone = await launchApp();
  await happen(() => phone.shareToApp([analyticsLog({ day: '2027-01-06', capacityMah: 3014 })]));
  await tap(/^This phone/);
  expect(await screen.findByRole('img', { name: /^Battery health 90\.0%/ })).toBeOnTheScreen();
});

test('a log’s design capacity can be typed', async () => {
  await importFiles(await launchApp(), [analyticsLog({ day: '2027-01-06', capacityMah: 3000 })]);
  await tap('Type the design capacity');
  await type('Design capacity (mAh)', '4000');
  await tap('Save');
  expect(await screen.findByRole('img', { name: /^Battery health 75\.0%/ })).toBeOnTheScreen();
});

test('two weeks of logs give a runtime range with its sample count', async () => {
  await withTwoWeeks();
  expect(item('Your usual day')).toHaveTextContent(/10–14 h14 samples/);
});

test('two weeks of logs say when the rated cycles will be reached', async () => {
  await withTwoWeeks();
  expect(screen.getByText(/reaches 1,000 around October 2028/)).toBeOnTheScreen();
});

test('touching the history chart shows the value there', async () => {
  await withTwoWeeks();
  await tap('Cycles', 'radio');
  const [, plot] = screen.getByRole('img', { name: /^Cycles chart/ }).children;
  await fireEvent(plot, 'responderGrant', { nativeEvent: { locationX: 0 } });
  expect(screen.getByText(/^400 · Dec 2/)).toBeOnTheScreen();
});

test('a batch ends with a summary of what was added, doubled and refused', async () => {
  const dated = sample('ios-analytics/plain.json');
  await importFiles(await launchApp(), [dated, dated, sample('ios-analytics/crash.ips')]);
  await tap('Skip it');
  expect(await screen.findByText('1 added · 1 duplicate · 1 refused')).toBeOnTheScreen();
});

test('Cancel ends an import whose file never opens', async () => {
  const phone = await launchApp();
  phone.faults.Files = 'hangs';
  await importFiles(phone, [plainFile(), plainFile()]);
  await tap('Cancel');
  expect(screen.getByText('0 added · 2 skipped')).toBeOnTheScreen();
});

test('going back from a question saves nothing', async () => {
  const phone = await launchApp();
  await importFiles(phone, [analyticsLog({ day: '2027-01-06' })]);
  await tap('Go back');
  expect(screen.getByText('0 added · 1 skipped')).toBeOnTheScreen();
});

test('a figure that the file lacks reads Not available', async () => {
  await importFiles(await launchApp(), [plainFile()]);
  expect(item('Voltage')).toHaveTextContent(/Not available/);
});

async function typeReading(full) {
  await launchApp();
  await tap('Type a reading');
  await type('Design capacity (mAh)', '3,349');
  await type('Full charge capacity (mAh)', full);
  await type('Cycle count', '0');
}

test('a typed reading becomes a record', async () => {
  await typeReading('3400');
  await tap('Save');
  expect(await screen.findByRole('img', { name: /^Battery health 101\.5%/ })).toBeOnTheScreen();
});

test('a mistyped design capacity can be corrected, and health follows', async () => {
  await typeReading('3050');
  await type('Design capacity (mAh)', '3949');
  await tap('Save');
  await tap('Devices');
  await tap('Edit name or design capacity');
  await type('Design capacity (mAh)', '3349');
  await tap('Save');
  expect(await screen.findByRole('img', { name: /^Battery health 91\.1%/ })).toBeOnTheScreen();
});

test('a mistyped figure gets its error in the form', async () => {
  await typeReading('lots');
  await tap('Save');
  expect(screen.getByText('Enter a capacity in mAh, such as 3349.')).toBeOnTheScreen();
});

test('leaving a half-typed reading asks first', async () => {
  await typeReading('3400');
  await tap('Go back');
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

test('two records can be compared', async () => {
  await withTwoWeeks();
  await tap('Where each number came from');
  await tap('Compare');
  await tap(/410 cycles/);
  expect(item('Cycles')).toHaveTextContent('Cycles+2410412');
});

test('deleting the only record brings the guide back', async () => {
  await importFiles(await launchApp(), [plainFile()]);
  await tap(/412 cycles/);
  await tap('Delete record');
  await tap('Delete');
  expect(await screen.findByText('How to export a log')).toBeOnTheScreen();
});

test('the temperature unit chosen in Settings survives a relaunch', async () => {
  const phone = await launchApp();
  await importFiles(phone, [plainFile({ temperature: 30 })]);
  await tap('Settings');
  await tap('Fahrenheit (°F)', 'radio');
  await relaunch(phone);
  expect(await screen.findByText('86.0 °F')).toBeOnTheScreen();
});

describe('on Android', () => {
  async function readAt(levelPct) {
    const phone = await launchApp(createPhone({ system: 'android' }));
    phone.ports.battery.set({ levelPct });
    await tap('Read from this phone');
    await type('Design capacity (mAh)', '4575');
    await tap('Save');
    return phone;
  }

  test('the phone’s own gauge gives a record that is marked as an estimate', async () => {
    await readAt(80);
    expect(await screen.findByRole('img', { name: /^Estimated health 91\.8%/ })).toBeOnTheScreen();
  });

  test('the second reading takes one tap', async () => {
    const phone = await readAt(80);
    phone.ports.clock.setBy(DAY_MS);
    await tap('Read from this phone');
    expect(await phone.rows('batteryRecord')).toHaveLength(2);
  });

  test('a second tap within the hour saves no duplicate', async () => {
    const phone = await readAt(80);
    await tap('Read from this phone');
    expect(await phone.rows('batteryRecord')).toHaveLength(1);
  });

  test('a low level is declined', async () => {
    (await launchApp(createPhone({ system: 'android' }))).ports.battery.set({ levelPct: 20 });
    await tap('Read from this phone');
    expect(screen.getByText(/Charge to at least 50%/)).toBeOnTheScreen();
  });
});
