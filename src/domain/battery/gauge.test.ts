import { chargingCurrentMa, readGauge } from './gauge';

const UNSUPPORTED = -(2 ** 31);
const RAW = {
  currentNow: 0,
  chargeCounter: 3_360_000,
  voltage: 3905,
  temperature: 287,
  cycleCount: 412,
};
const read = (quirks, levelPct = 80) => readGauge({ ...RAW, ...quirks }, levelPct, 4575);

test('the full capacity is the charge counter over the level', () => {
  expect(read({}).figures).toMatchObject({
    fullChargeCapacityMah: 4200,
    cycleCount: 412,
    voltageMv: 3905,
    temperatureC: 28.7,
  });
});

test('a counter in mAh reads the same as one in µAh', () => {
  expect(read({ chargeCounter: 3360 })).toEqual(read({}));
});

test.each([
  ['whole volts', { voltage: 4 }, 'voltageMv'],
  ['0 cycles on a worn battery', { cycleCount: 0 }, 'cycleCount'],
  ['unsupported cycles', { cycleCount: UNSUPPORTED }, 'cycleCount'],
  ['an unsupported temperature', { temperature: UNSUPPORTED }, 'temperatureC'],
])('%s counts as absent', (_quirk, quirks, figure) => {
  expect(read(quirks).figures[figure]).toBeNull();
});

test.each([
  ['a level under 50%', {}, 49, 'levelTooLow'],
  ['an unsupported counter', { chargeCounter: UNSUPPORTED }, 80, 'unsupported'],
  ['a counter that repeats the design capacity', { chargeCounter: 3_680_000 }, 80, 'notMeasured'],
  ['a counter for one of two cells', { chargeCounter: 1_680_000 }, 80, 'mismatch'],
])('%s gives no estimate', (_case, quirks, levelPct, kind) => {
  expect(read(quirks, levelPct)).toEqual({ kind });
});

test.each([
  [1_850_000, 1850],
  [-1_850_000, 1850],
  [1850, 1850],
  [0, null],
  [UNSUPPORTED, null],
])('a raw charging current of %d is %s mA', (currentNow, currentMa) => {
  expect(chargingCurrentMa({ ...RAW, currentNow })).toBe(currentMa);
});
