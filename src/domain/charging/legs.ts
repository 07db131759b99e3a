import { min } from 'd3-array';
import { MINUTE_MS } from '@/domain/time';
import { SAMPLE_EVERY_MS, type Period, type Plateau } from './plateaus';

// Even the last trickle before full adds a percent within this time.
const SLOWEST_MS_PER_PCT = 12 * MINUTE_MS;
// Charging slows gradually. A step that suddenly takes this many times as long had a pause in it.
const SUDDEN_SLOWDOWN = 4;
// A step seen only in part should be shorter than a whole one, so less excess gives it away.
const OVERDUE = 1.5;
// The gauge corrects itself within about this long of plugging in.
const SETTLING_MS = 2 * MINUTE_MS;
// The opening is held against this much of what follows, and is a jump if over twice as fast.
const AFTER_SETTLING_MS = 5 * MINUTE_MS;
const JUMP_FACTOR = 2;

/** The time from reaching one level to reaching the next, or to losing sight of it. */
export interface Leg extends Period {
  levelPct: number;
  risePct: number;
  startsAtChange: boolean;
  endsAtChange: boolean;
}

export interface SortedLegs {
  /** The size of the steps in which this phone reports its level. */
  stepPct: number;
  charging: Leg[];
  holds: Leg[];
  settling: Leg[];
}

export const durationMs = ({ from, to }: Period) => to - from;
export const isWhole = (leg: Leg) => leg.startsAtChange && leg.endsAtChange;

/** Tells the time that was spent charging from holds and from the gauge's jump at plug-in. */
export function sortLegs(plateaus: Plateau[]): SortedLegs {
  const stepPct = plateaus.every(({ levelPct }) => levelPct % 5 === 0) ? 5 : 1;
  const legs = plateaus.map(toLeg);
  const settling = legs.slice(0, settlingCount(plateaus, stepPct));
  const settled = legs.slice(settling.length);

  // A charger that is slow throughout sets its own limit.
  const quickestMs = min(settled.filter(isWhole), durationMs) ?? 0;
  const longestMs = Math.max(SLOWEST_MS_PER_PCT * stepPct, SUDDEN_SLOWDOWN * quickestMs);

  const sorted: SortedLegs = { stepPct, charging: [], holds: [], settling };
  let highestPct = -1;
  settled.forEach((leg, index) => {
    // A resting phone dips and tops up again. Only a new high is charging.
    const isDip = leg.risePct < 0 || leg.levelPct + leg.risePct <= highestPct;
    const isHold =
      isDip ||
      leg.levelPct === 100 ||
      durationMs(leg) > longestMs ||
      isSuddenlySlow(leg, [settled[index - 1], settled[index + 1]]);
    sorted[isHold ? 'holds' : 'charging'].push(leg);
    highestPct = Math.max(highestPct, leg.levelPct);
  });
  return sorted;
}

function toLeg({ levelPct, from, to, afterGap }: Plateau, index: number, all: Plateau[]): Leg {
  const next = all[index + 1];
  const leg = { levelPct, from, startsAtChange: index > 0 && !afterGap };
  if (!next || next.afterGap) return { ...leg, to, risePct: 0, endsAtChange: false };
  return { ...leg, to: next.from, risePct: next.levelPct - levelPct, endsAtChange: true };
}

function isSuddenlySlow(leg: Leg, neighbours: (Leg | undefined)[]): boolean {
  const neighbour = neighbours.find((near) => near && isWhole(near));
  if (!neighbour) return false;
  const factor = isWhole(leg) ? SUDDEN_SLOWDOWN : OVERDUE;
  return durationMs(leg) > factor * durationMs(neighbour) + SAMPLE_EVERY_MS;
}

/** How many plateaus the opening jump takes up. Rounding always counts against there being one. */
function settlingCount(plateaus: Plateau[], stepPct: number): number {
  const reachedBy = (at: number) => plateaus.findLast(({ from }) => from <= at);
  const start = plateaus[0];
  const settled = start && reachedBy(start.from + SETTLING_MS);
  const later = settled && reachedBy(settled.from + AFTER_SETTLING_MS);
  if (!start || !settled || !later || settled === start) return 0;

  const openingRate = (settled.levelPct - start.levelPct - stepPct) / (settled.from - start.from);
  const laterMs = Math.min(later.to - settled.from, AFTER_SETTLING_MS);
  const laterRate = (later.levelPct - settled.levelPct + stepPct) / laterMs;
  return openingRate > JUMP_FACTOR * laterRate ? plateaus.indexOf(settled) : 0;
}

/** Joins legs that follow each other without a break. */
export function stretchesOf(legs: Leg[]): Leg[] {
  const stretches: Leg[] = [];
  for (const leg of legs) {
    const last = stretches.at(-1);
    if (last?.to === leg.from) {
      last.to = leg.to;
      last.risePct += leg.risePct;
      last.endsAtChange = leg.endsAtChange;
    } else {
      stretches.push({ ...leg });
    }
  }
  return stretches.filter((stretch) => durationMs(stretch) > 0);
}
