import { plausible } from './figures';

// Makers mix µAh with mAh and µV with mV whatever a key says. No battery nears this in milli-units.
const SMALLEST_MICRO_VALUE = 100_000;
// From the smallest phone to the largest tablet.
const CAPACITY_MAH = { min: 500, max: 20_000 };
// From one drained cell to two full cells in series. Whole volts fall outside: they are too coarse.
const VOLTAGE_MV = { min: 2_500, max: 10_000 };
// After more cycles than this, a battery no longer holds exactly its design capacity.
const MOST_CYCLES_WITHOUT_WEAR = 50;
// A battery that has never been cycled holds at least this share of its design capacity.
const UNUSED_BATTERY_SHARE = 0.98;

function inMilliUnits(raw: number | null, range: { min: number; max: number }): number | null {
  if (raw === null) return null;
  const value = raw >= SMALLEST_MICRO_VALUE ? raw / 1000 : raw;
  return value >= range.min && value <= range.max ? Math.round(value) : null;
}

/** A capacity that Android gave in µAh or mAh. Null for a placeholder. */
export function androidCapacityMah(raw: number | null): number | null {
  return inMilliUnits(raw, CAPACITY_MAH);
}

/** A voltage that Android gave in µV or mV. Null for a placeholder or whole volts. */
export function androidVoltageMv(raw: number | null): number | null {
  return inMilliUnits(raw, VOLTAGE_MV);
}

export function androidTemperatureC(tenthsC: number | null): number | null {
  return tenthsC === null ? null : plausible('temperatureC', tenthsC / 10);
}

/** Sources round the same µAh up or down, so a difference of 1 mAh is none. */
export function isSameCapacity(aMah: number, bMah: number): boolean {
  return Math.abs(aMah - bMah) <= 1;
}

interface KnownCapacities {
  designCapacityMah: number | null;
  fullChargeCapacityMah: number | null;
}

/** Phones that count no cycles give 0, so 0 is kept only for a battery that measures as new. */
export function androidCycleCount(raw: number | null, capacities: KnownCapacities): number | null {
  if (raw !== 0) return plausible('cycleCount', raw);
  const { designCapacityMah: designMah, fullChargeCapacityMah: fullMah } = capacities;
  if (designMah === null || fullMah === null || isSameCapacity(fullMah, designMah)) return null;
  return fullMah / designMah >= UNUSED_BATTERY_SHARE ? 0 : null;
}

/** Whether a health of exactly 100% can be believed. */
export function isBarelyUsed(cycleCount: number | null): boolean {
  return cycleCount !== null && cycleCount >= 1 && cycleCount <= MOST_CYCLES_WITHOUT_WEAR;
}

/** Whether the full capacity only repeats the design capacity, which would show a false 100%. */
export function isCopiedCapacity(
  figures: KnownCapacities & { cycleCount: number | null },
): boolean {
  const { designCapacityMah: designMah, fullChargeCapacityMah: fullMah } = figures;
  if (designMah === null || fullMah === null) return false;
  return isSameCapacity(fullMah, designMah) && !isBarelyUsed(figures.cycleCount);
}
