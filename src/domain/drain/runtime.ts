import { quantile, sort } from 'd3-array';
import { spansOf } from './summary';
import { spanHours, type Scenario, type UsageSpan } from './usage';

export const MIN_SAMPLES = 3;
export const MIN_CONFIDENT_DAYS = 3;
const RUNTIME_DAYS = 14;
/** "Light use" has the screen on for this many minutes of each hour. */
export const LIGHT_USE_SCREEN_MINUTES = 10;

export type RuntimeUse = 'screenOn' | 'lightUse' | 'standby' | 'usualDay';

export interface RuntimeRange {
  lowHours: number;
  /** Null where the spread is as wide as the median, which reads "at least". */
  highHours: number | null;
}

export interface RuntimePrediction {
  use: RuntimeUse;
  sampleCount: number;
  range: RuntimeRange | null;
}

interface RateSpread {
  sampleCount: number;
  dayCount: number;
  median: number;
  interquartile: number;
}

/** How long the given level lasts, going by the latest days that have data. */
export function predictRuntime(allSpans: UsageSpan[], levelPct: number) {
  const days = sort(new Set(allSpans.map((span) => span.day))).slice(-RUNTIME_DAYS);
  const spans = allSpans.filter((span) => days.includes(span.day));
  const spread = (scenario: Scenario) => rateSpread(spansOf(scenario, spans));
  const [on, off, total] = [spread('screenOn'), spread('screenOff'), spread('total')];

  const predict = (use: RuntimeUse, rates: RateSpread): RuntimePrediction => ({
    use,
    sampleCount: rates.sampleCount,
    range: runtimeRange(rates, levelPct),
  });
  const sampled = [on, off, total].filter((rates) => rates.sampleCount > 0);
  return {
    predictions: [
      predict('usualDay', total),
      predict('screenOn', on),
      predict('lightUse', lightUse(on, off)),
      predict('standby', off),
    ],
    isLowConfidence:
      sampled.length === 0 || sampled.some((rates) => rates.dayCount < MIN_CONFIDENT_DAYS),
  };
}

function rateSpread(spans: UsageSpan[]): RateSpread {
  const rates = spans.map((span) => span.levelDropPct / spanHours(span));
  const at = (share: number) => quantile(rates, share) ?? 0;
  return {
    sampleCount: spans.length,
    dayCount: new Set(spans.map((span) => span.day)).size,
    median: at(0.5),
    interquartile: at(0.75) - at(0.25),
  };
}

function lightUse(on: RateSpread, off: RateSpread): RateSpread {
  const onShare = LIGHT_USE_SCREEN_MINUTES / 60;
  const mix = (onRate: number, offRate: number) => onShare * onRate + (1 - onShare) * offRate;
  return {
    sampleCount: Math.min(on.sampleCount, off.sampleCount),
    dayCount: Math.min(on.dayCount, off.dayCount),
    median: mix(on.median, off.median),
    interquartile: mix(on.interquartile, off.interquartile),
  };
}

function runtimeRange(rates: RateSpread, levelPct: number): RuntimeRange | null {
  const fastest = rates.median + rates.interquartile;
  const slowest = rates.median - rates.interquartile;
  if (rates.sampleCount < MIN_SAMPLES || fastest <= 0) return null;
  return { lowHours: levelPct / fastest, highHours: slowest > 0 ? levelPct / slowest : null };
}
