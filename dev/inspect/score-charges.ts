import { readFile } from 'node:fs/promises';
import { group, mean, median, pairs, sum } from 'd3-array';
import Papa from 'papaparse';
import { roundTo } from '@/domain/numbers';
import { inspectCharges } from './charge';

interface MeasuredRow {
  trace: string;
  seconds: number;
  plugged: number;
  measuredCurrentMa: number;
}

const CHARGING_ABOVE_MA = 100;
const LONGEST_ROW_STEP_S = 11 * 60;

/** Holds the estimates against the current that was measured during the same charges. */
export async function scoreCharges(path: string, stepPct: number) {
  const options = { header: true, dynamicTyping: true, skipEmptyLines: true };
  const rows = Papa.parse<MeasuredRow>(await readFile(path, 'utf8'), options).data;
  const byTrace = group(rows, (row) => row.trace);
  const estimates = await inspectCharges(path, stepPct);

  const scores = estimates.flatMap(({ trace, currentMa, currentLowMa, currentHighMa }) => {
    const trueMa = trueCurrentMa(byTrace.get(trace) ?? []);
    if (!trueMa || currentMa === null || currentLowMa === null || currentHighMa === null) return [];
    return {
      trace,
      error: Math.abs(currentMa / trueMa - 1),
      holdsTruth: Number(currentLowMa <= trueMa && trueMa <= currentHighMa),
      halfWidth: (currentHighMa - currentLowMa) / 2 / currentMa,
    };
  });

  const pct = (share: number | undefined) => (share === undefined ? null : roundTo(share * 100, 1));
  const errorOf = (kind: string) =>
    pct(median(scores, ({ trace, error }) => (trace.includes(kind) ? error : null)));
  return {
    charges: estimates.length,
    scored: scores.length,
    medianErrorPct: errorOf(''),
    medianErrorWithHoldPct: errorOf('hold80'),
    medianErrorWithJumpPct: errorOf('jump'),
    bandHoldsTruthPct: pct(mean(scores, (score) => score.holdsTruth)),
    medianHalfWidthPct: pct(median(scores, (score) => score.halfWidth)),
  };
}

/** The time-weighted mean of the measured current while the battery was charging. */
function trueCurrentMa(rows: MeasuredRow[]): number {
  const steps = pairs(rows.filter((row) => row.plugged === 1))
    .map(([from, to]) => ({
      seconds: to.seconds - from.seconds,
      currentMa: (from.measuredCurrentMa + to.measuredCurrentMa) / 2,
    }))
    .filter((step) => step.currentMa > CHARGING_ABOVE_MA && step.seconds <= LONGEST_ROW_STEP_S);
  return sum(steps, (step) => step.currentMa * step.seconds) / sum(steps, (step) => step.seconds);
}
