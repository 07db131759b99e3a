import { sum } from 'd3-array';
import { MINUTE_MS } from '@/domain/time';
import { durationMs, isWhole, sortLegs, stretchesOf, type Leg } from './legs';
import { extentOf, SAMPLE_EVERY_MS, type Curve } from './plateaus';

export const MIN_SESSION_MS = 5 * MINUTE_MS;
export const MIN_RISE_PCT = 2;

// Beyond rounding, nine estimates in ten are this close to the current measured on real charges.
// Coarse steps stray further, as the start and end of the charge go untimed.
const GAUGE_ERROR = { fineSteps: 0.105, coarseSteps: 0.15 };
/** An estimate with a wider band than this is called rough. */
export const ROUGH_ABOVE = 0.25;

export interface Speed {
  pctPerMin: number;
  /** The band's half-width, as a share of the speed. */
  uncertainty: number;
}

export function meetsMinimums(curve: Curve): boolean {
  const { elapsedMs, risePct } = extentOf(curve);
  return elapsedMs >= MIN_SESSION_MS && risePct >= MIN_RISE_PCT;
}

/** The rise in level over the time spent charging. Null until there is enough of both. */
export function chargeSpeed(curve: Curve): Speed | null {
  if (!meetsMinimums(curve)) return null;
  const { charging, stepPct } = sortLegs(curve.plateaus);

  // A level is exact only at the moment when it changes. That matters in 5% steps, and wherever
  // a part was left out, since the rounding at the two ends then no longer cancels.
  const isUnbroken = charging.length === curve.plateaus.length;
  const betweenChanges = speedOver(charging.filter(isWhole), stepPct);
  if (betweenChanges && (stepPct > 1 || !isUnbroken)) return betweenChanges;
  return speedOver(charging, stepPct);
}

export function speedOver(legs: Leg[], stepPct: number): Speed | null {
  const stretches = stretchesOf(legs);
  const risePct = sum(stretches, (stretch) => stretch.risePct);
  const chargingMs = sum(stretches, durationMs);
  if (risePct < MIN_RISE_PCT) return null;

  // An end at a change of level is off by up to one sample. Any other is off by up to one step.
  const endErrors = stretches
    .flatMap((stretch) => [stretch.startsAtChange, stretch.endsAtChange])
    .map((isAtChange) => (isAtChange ? SAMPLE_EVERY_MS / chargingMs : stepPct / risePct));
  const roundingError = Math.hypot(...endErrors);
  return {
    pctPerMin: risePct / (chargingMs / MINUTE_MS),
    uncertainty: Math.hypot(GAUGE_ERROR[stepPct > 1 ? 'coarseSteps' : 'fineSteps'], roundingError),
  };
}

export function bandAround(value: number, uncertainty: number): [low: number, high: number] {
  return [Math.max(0, value * (1 - uncertainty)), value * (1 + uncertainty)];
}
