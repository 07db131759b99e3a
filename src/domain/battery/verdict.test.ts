import { DAY_MS } from '@/domain/time';
import { judgeBattery } from './verdict';

const record = (health, cycleCount, day = 0) => ({
  designCapacityMah: 1000,
  fullChargeCapacityMah: health * 10,
  cycleCount,
  measuredAt: day * DAY_MS,
});

test.each([
  [85, 'good'],
  [80, 'ageing'],
  [79.9, 'worn'],
])('a battery at %d%% is %s', (health, condition) => {
  expect(judgeBattery(record(health, 300), [], null).condition).toBe(condition);
});

test.each([
  [500, 'slower'],
  [1000, 'faster'],
])('86%% at 480 cycles, rated for %d, is wearing %s', (ratedCycles, wear) => {
  expect(judgeBattery(record(86, 480), [], ratedCycles).rating.wear).toBe(wear);
});

test('a worn battery beyond its rated cycles is not blamed for it', () => {
  expect(judgeBattery(record(70, 900), [], 500).rating.wear).toBe('asRated');
});

test('the rated cycles are reached at the user’s own pace', () => {
  const verdict = judgeBattery(record(90, 400, 20), [record(91, 390, 0)], 500);
  expect(verdict.reachesRatedCyclesAt).toBe(220 * DAY_MS);
});

test('a new battery is not yet said to wear slowly', () => {
  expect(judgeBattery(record(104, 0), [], 1000).rating.wear).toBe('tooEarly');
});

test('a record from years ago gives no pace', () => {
  expect(judgeBattery(record(90, 400, 900), [record(91, 300, 0)], 500).cyclesPerDay).toBeNull();
});

test('a week of history gives no date', () => {
  expect(
    judgeBattery(record(90, 400, 7), [record(91, 390, 0)], 500).reachesRatedCyclesAt,
  ).toBeNull();
});

test('a falling capacity alone gives no date', () => {
  expect(
    judgeBattery(record(85, null, 90), [record(95, null, 0)], 500).reachesRatedCyclesAt,
  ).toBeNull();
});
