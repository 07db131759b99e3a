import * as fc from 'fast-check';
import {
  androidCapacityMah,
  androidCycleCount,
  androidVoltageMv,
  isCopiedCapacity,
} from './android-values';

const holding = (fullChargeCapacityMah) => ({ designCapacityMah: 5000, fullChargeCapacityMah });

test('a capacity reads the same in mAh and in µAh', () => {
  fc.assert(
    fc.property(fc.integer({ min: 500, max: 20_000 }), (mah) => {
      expect([androidCapacityMah(mah), androidCapacityMah(mah * 1000)]).toEqual([mah, mah]);
    }),
  );
});

test.each([0, -1, 100, -(2 ** 31), 2 ** 31 - 1, NaN])('%d is no capacity', (raw) => {
  expect(androidCapacityMah(raw)).toBeNull();
});

test('a voltage in µV becomes mV', () => {
  expect(androidVoltageMv(3_905_000)).toBe(3905);
});

test('a voltage in whole volts is too coarse to keep', () => {
  expect(androidVoltageMv(4)).toBeNull();
});

test('0 cycles is kept for a battery that measures as new', () => {
  expect(androidCycleCount(0, holding(4900))).toBe(0);
});

test.each([4899, 5000, null])('0 cycles is a placeholder at %p of 5000 mAh', (fullMah) => {
  expect(androidCycleCount(0, holding(fullMah))).toBeNull();
});

test.each([null, 0, 51])('the design capacity at %p cycles is a copy', (cycleCount) => {
  expect(isCopiedCapacity({ ...holding(5000), cycleCount })).toBe(true);
});

test('a barely used battery can hold exactly its design capacity', () => {
  expect(isCopiedCapacity({ ...holding(5000), cycleCount: 50 })).toBe(false);
});
