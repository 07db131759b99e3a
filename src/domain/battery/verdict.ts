import { DAY_MS } from '@/domain/time';
import { healthPct } from './health';
import type { BatteryRecord } from './record';

/** Makers call a battery worn out below this health, and rate its cycles to it. */
export const WORN_BELOW_PCT = 80;
// The last quarter of the way from new to worn out.
const AGEING_BELOW_PCT = 85;
// Gauges wobble by about this many points, so a smaller difference means nothing.
const NOISE_PCT = 3;

// Two weeks take in weekdays and weekends. Habits from over three months ago say little.
const MIN_PACE_DAYS = 13;
const PACE_WINDOW_DAYS = 90;
// With no record in that window, one up to a year old still serves.
const LONGEST_PACE_DAYS = 365;
// A new battery starts a few points either side of 100%, which hides this many cycles of wear.
const MIN_CYCLES_TO_JUDGE = 100;
// With fewer whole cycles than this, one more or less moves the pace by over a fifth.
const MIN_PACE_CYCLES = 5;

export interface Verdict {
  condition: 'good' | 'ageing' | 'worn';
  /** Null where the maker's rating or the cycle count is unknown. */
  rating: {
    ratedCycles: number;
    cycleCount: number;
    wear: 'tooEarly' | 'slower' | 'asRated' | 'faster';
  } | null;
  /** Null without enough history. */
  cyclesPerDay: number | null;
  /** Only cycles are foretold. Capacity falls in steps, so its trend supports no date. */
  reachesRatedCyclesAt: number | null;
}

/** `history` holds this battery's records, oldest first. */
export function judgeBattery(
  latest: BatteryRecord,
  history: BatteryRecord[],
  ratedCycles: number | null,
): Verdict {
  const health = healthPct(latest);
  const rating = compareWithRating(health, latest.cycleCount, ratedCycles);
  const cyclesPerDay = cyclePace(latest, history);
  const cyclesLeft = rating ? rating.ratedCycles - rating.cycleCount : 0;
  const daysLeft = cyclesPerDay && cyclesLeft > 0 ? cyclesLeft / cyclesPerDay : null;
  return {
    condition: conditionAt(health),
    rating,
    cyclesPerDay,
    reachesRatedCyclesAt: daysLeft === null ? null : latest.measuredAt + daysLeft * DAY_MS,
  };
}

function conditionAt(health: number): Verdict['condition'] {
  if (health < WORN_BELOW_PCT) return 'worn';
  return health < AGEING_BELOW_PCT ? 'ageing' : 'good';
}

function compareWithRating(
  health: number,
  cycleCount: number | null,
  ratedCycles: number | null,
): Verdict['rating'] {
  if (cycleCount === null || ratedCycles === null) return null;
  // The rating says nothing about cycles beyond it.
  const shareUsed = Math.min(1, cycleCount / ratedCycles);
  // The health at this cycle count on a straight line from new to the rating.
  const expectedPct = 100 - (100 - WORN_BELOW_PCT) * shareUsed;
  const rating = { ratedCycles, cycleCount };
  if (cycleCount < MIN_CYCLES_TO_JUDGE && health >= expectedPct - NOISE_PCT)
    return { ...rating, wear: 'tooEarly' };
  if (health > expectedPct + NOISE_PCT) return { ...rating, wear: 'slower' };
  if (health < expectedPct - NOISE_PCT && shareUsed < 1) return { ...rating, wear: 'faster' };
  return { ...rating, wear: 'asRated' };
}

function cyclePace(latest: BatteryRecord, history: BatteryRecord[]): number | null {
  const daysAgo = (record: BatteryRecord) => (latest.measuredAt - record.measuredAt) / DAY_MS;
  const oldEnough = history.filter(
    (record) => record.cycleCount !== null && Math.round(daysAgo(record)) >= MIN_PACE_DAYS,
  );
  const start = oldEnough.find((record) => daysAgo(record) <= PACE_WINDOW_DAYS) ?? oldEnough.at(-1);
  if (!start || daysAgo(start) > LONGEST_PACE_DAYS) return null;
  if (start.cycleCount === null || latest.cycleCount === null) return null;

  const cycles = latest.cycleCount - start.cycleCount;
  return cycles >= MIN_PACE_CYCLES ? cycles / daysAgo(start) : null;
}
