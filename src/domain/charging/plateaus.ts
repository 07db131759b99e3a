import { MINUTE_MS, SECOND_MS } from '@/domain/time';

export const SAMPLE_EVERY_MS = 30 * SECOND_MS;
// A glance at another app is counted in. In a longer absence the phone may have been unplugged.
const LONGEST_COUNTED_ABSENCE_MS = 2 * MINUTE_MS;

export interface ChargeSample {
  at: number;
  levelPct: number;
  plugged: boolean;
  /** Whether the app was in the background since the sample before. */
  afterBackground: boolean;
  /** Android's own reading of the current into the battery. */
  measuredCurrentMa: number | null;
}

/** Consecutive samples at one level. A charge of any length has about a hundred at most. */
export interface Plateau {
  levelPct: number;
  from: number;
  to: number;
  /** Whether a long unobserved time lies before it. */
  afterGap: boolean;
}

export interface Period {
  from: number;
  to: number;
}

/** A session's plugged samples, folded so that the cost of using them does not grow with time. */
export interface Curve {
  plateaus: Plateau[];
  /** Every time in the background or without a known level, short or long. */
  gaps: Period[];
  measured: { sumMa: number; count: number };
}

export const EMPTY_CURVE: Curve = { plateaus: [], gaps: [], measured: { sumMa: 0, count: 0 } };

// Below this the battery is resting, which the estimate leaves out too.
const RESTING_MA = 100;

export function isLongGap({ from, to }: Period): boolean {
  return to - from > LONGEST_COUNTED_ABSENCE_MS;
}

export function extendCurve(curve: Curve, sample: ChargeSample): Curve {
  if (!sample.plugged) return curve;
  const { at, levelPct, measuredCurrentMa } = sample;
  const { plateaus, gaps, measured } = curve;
  const last = plateaus.at(-1);
  const afterGap = last !== undefined && isLongGap({ from: last.to, to: at });
  const isCharging = measuredCurrentMa !== null && measuredCurrentMa > RESTING_MA;

  return {
    plateaus:
      last?.levelPct === levelPct && !afterGap
        ? [...plateaus.slice(0, -1), { ...last, to: at }]
        : [...plateaus, { levelPct, from: at, to: at, afterGap }],
    gaps:
      last && (afterGap || sample.afterBackground) ? [...gaps, { from: last.to, to: at }] : gaps,
    measured: isCharging
      ? { sumMa: measured.sumMa + measuredCurrentMa, count: measured.count + 1 }
      : measured,
  };
}

/** A level that fell while the app was away means that this is another stay on a charger. */
export function wasUnpluggedMeanwhile({ plateaus }: Curve, sample: ChargeSample): boolean {
  return sample.afterBackground && sample.levelPct < (plateaus.at(-1)?.levelPct ?? 0);
}

export function curveOf(samples: ChargeSample[]): Curve {
  return samples.reduce(extendCurve, EMPTY_CURVE);
}

/** From the first plugged sample to the last, with nothing left out. */
export function extentOf({ plateaus }: Curve) {
  const [first, last] = [plateaus[0], plateaus.at(-1)];
  if (!first || !last) return { elapsedMs: 0, risePct: 0 };
  return { elapsedMs: last.to - first.from, risePct: last.levelPct - first.levelPct };
}
