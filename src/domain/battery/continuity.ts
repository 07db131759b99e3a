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

// Each allowance is a fixed part for gauge noise, and a part for every day between the readings.
const CYCLES = { fixed: 3, perDay: 4 };
const CAPACITY_SHARE = { fixed: 0.05, perDay: 0.001 };
const OPERATING_HOURS = { fixed: 48, perDay: 24 };

/** The fall in cycles that saving this reading would add to the device's history. */
export function newCycleFall(
  reading: DatedFigures,
  { before, after }: Neighbours,
): CycleFall | null {
  const falls = [fall(before, reading), fall(reading, after)].filter((found) => found !== null);
  const knownFalls = fall(before, after) ? 1 : 0;
  return falls[knownFalls] ?? null;
}

function fall(earlier: DatedFigures | null, later: DatedFigures | null): CycleFall | null {
  if (!earlier || !later || earlier.cycleCount === null || later.cycleCount === null) return null;
  return later.cycleCount < earlier.cycleCount ? { earlier, later } : null;
}

/** Whether the same battery could have given this reading and one of its neighbours. */
export function carriesOn(reading: DatedFigures, { before, after }: Neighbours): boolean {
  return Boolean(
    (before && couldFollow(before, reading)) || (after && couldFollow(reading, after)),
  );
}

function couldFollow(earlier: DatedFigures, later: DatedFigures): boolean {
  const days = (later.measuredAt - earlier.measuredAt) / DAY_MS;
  const allowed = ({ fixed, perDay }: typeof CYCLES) => fixed + perDay * days;
  const rise = (name: keyof BatteryFigures) => {
    const [from, to] = [earlier[name], later[name]];
    return from === null || to === null ? 0 : to - from;
  };

  const capacityShare = rise('fullChargeCapacityMah') / (earlier.fullChargeCapacityMah ?? 1);
  return (
    rise('cycleCount') >= 0 &&
    rise('cycleCount') <= allowed(CYCLES) &&
    rise('operatingHours') >= 0 &&
    rise('operatingHours') <= allowed(OPERATING_HOURS) &&
    capacityShare <= CAPACITY_SHARE.fixed &&
    capacityShare >= -allowed(CAPACITY_SHARE)
  );
}
