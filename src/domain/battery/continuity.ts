import { DAY_MS } from '@/domain/time';
import type { BatteryFigures } from './figures';

export type DatedFigures = BatteryFigures & { measuredAt: number };

/** A device's saved readings on either side of a new one. */
export interface Neighbours {
  before: DatedFigures | null;
  after: DatedFigures | null;
}

export interface CycleFall {
  earlier: DatedFigures;
  later: DatedFigures;
}

/** Sources can disagree by this many cycles within a day, so a smaller fall is no new battery. */
export const CYCLE_NOISE = 3;

// Each allowance is a fixed part for gauge noise, and a part for every day between the readings.
const CYCLES = { fixed: CYCLE_NOISE, perDay: 3 };
const CAPACITY_SHARE = { fixed: 0.05, perDay: 0.001 };
const OPERATING_HOURS = { fixed: 48, perDay: 24 };
// Over a longer time, any battery of the same model could pass for this one.
const MOST_DAYS_OF_WEAR = 14;
const MOST_DAYS_APART = 100;

/** The fall in cycles that saving this reading would add to the device's history. */
export function newCycleFall(
  reading: DatedFigures,
  { before, after }: Neighbours,
): CycleFall | null {
  const [fallInto, fallOutOf] = [fall(before, reading), fall(reading, after)];
  // Across a known replacement one fall is expected, on whichever side.
  if (fall(before, after)) return fallInto && fallOutOf;
  return fallInto ?? fallOutOf;
}

function fall(earlier: DatedFigures | null, later: DatedFigures | null): CycleFall | null {
  if (!earlier || !later || earlier.cycleCount === null || later.cycleCount === null) return null;
  return later.cycleCount < earlier.cycleCount - CYCLE_NOISE ? { earlier, later } : null;
}

/** Whether the same battery could have given this reading and one of its neighbours. */
export function carriesOn(reading: DatedFigures, { before, after }: Neighbours): boolean {
  return Boolean(
    (before && couldFollow(before, reading)) || (after && couldFollow(reading, after)),
  );
}

function couldFollow(earlier: DatedFigures, later: DatedFigures): boolean {
  const days = (later.measuredAt - earlier.measuredAt) / DAY_MS;
  const allowed = ({ fixed, perDay }: typeof CYCLES, mostDays = MOST_DAYS_OF_WEAR) =>
    fixed + perDay * Math.min(days, mostDays);
  const rise = (name: keyof BatteryFigures) => {
    const [from, to] = [earlier[name], later[name]];
    return from === null || to === null ? 0 : to - from;
  };

  const capacityShare = rise('fullChargeCapacityMah') / (earlier.fullChargeCapacityMah ?? 1);
  return (
    days <= MOST_DAYS_APART &&
    rise('cycleCount') >= -CYCLE_NOISE &&
    rise('cycleCount') <= allowed(CYCLES) &&
    rise('operatingHours') >= 0 &&
    rise('operatingHours') <= allowed(OPERATING_HOURS, Infinity) &&
    capacityShare <= CAPACITY_SHARE.fixed &&
    capacityShare >= -allowed(CAPACITY_SHARE)
  );
}
