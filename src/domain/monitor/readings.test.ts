import { cpuPct, thermalState } from './readings';

const ticks = (userTicks, idleTicks) => ({ userTicks, idleTicks, systemTicks: 0, niceTicks: 0 });

test('iOS ticks that wrap around still give the right load', () => {
  expect(cpuPct(ticks(2 ** 32 - 10, 100), ticks(15, 175))).toBe(25);
});

test('two equal readings give no load, not zero', () => {
  expect(cpuPct(ticks(5, 5), ticks(5, 5))).toBeNull();
});

test('Android’s process time is a share of all cores', () => {
  const at = (processMs, clockMs) => ({ processMs, clockMs, cores: 8 });
  expect(cpuPct(at(0, 0), at(2000, 2000))).toBe(12.5);
});

test.each([
  ['ios', 3, 'Critical'],
  ['android', 3, 'Severe'],
  ['ios', 4, undefined],
])('on %s, thermal level %d is %s', (system, level, label) => {
  expect(thermalState(level, system)?.label).toBe(label);
});
