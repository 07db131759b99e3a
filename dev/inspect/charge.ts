import { readFile } from 'node:fs/promises';
import { groups, range, sort } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import Papa from 'papaparse';
import { z } from 'zod';
import { curveOf, SAMPLE_EVERY_MS, type ChargeSample } from '@/domain/charging/plateaus';
import { chargeResult, closingState } from '@/domain/charging/session';
import { bandAround } from '@/domain/charging/speed';
import { pickLoosely } from '@/domain/import/json';
import { roundTo } from '@/domain/numbers';
import { SECOND_MS } from '@/domain/time';

// The measured current is not among these, so the estimator cannot see it.
const traceRow = z.object({
  trace: z.coerce.string(),
  seconds: z.number(),
  levelPct: z.number(),
  plugged: z.number(),
  fullChargeCapacityMah: z.int().nullable(),
});
type TraceRow = z.infer<typeof traceRow>;

/** Replays recorded charges through the app's own estimator. */
export async function inspectCharges(path: string, stepPct: number) {
  const options = { header: true, dynamicTyping: true, skipEmptyLines: 'greedy' } as const;
  const rows = Papa.parse(await readFile(path, 'utf8'), options).data.map((row, index) => {
    const { data, error } = traceRow.safeParse(pickLoosely(row, traceRow.keyof().options));
    if (error) throw new Error(`Row ${index + 2} cannot be read.\n${z.prettifyError(error)}`);
    return data;
  });

  return groups(rows, (row) => row.trace).map(([trace, ofTrace]) => {
    const curve = curveOf(replay(ofTrace, stepPct));
    const capacityMah = ofTrace[0]?.fullChargeCapacityMah ?? null;
    const result = chargeResult(curve, { capacityMah, voltageMv: null });
    const { avgPctPerMin, estCurrentMa, uncertainty } = result;
    const band = estCurrentMa && uncertainty ? bandAround(estCurrentMa, uncertainty) : null;
    return {
      trace,
      state: closingState(curve),
      pctPerMin: avgPctPerMin && roundTo(avgPctPerMin, 3),
      currentMa: estCurrentMa && Math.round(estCurrentMa),
      currentLowMa: band && Math.round(band[0]),
      currentHighMa: band && Math.round(band[1]),
    };
  });
}

/** The samples that the app would have taken on a phone that reports in such steps. */
function replay(unsorted: TraceRow[], stepPct: number): ChargeSample[] {
  const rows = sort(unsorted, (row) => row.seconds).filter((row) => row.plugged === 1);
  const times = rows.map((row) => row.seconds * SECOND_MS);
  const [first = 0, last = 0] = [times[0], times.at(-1)];
  if (first === last) return [];

  const levelAt = scaleLinear(
    times,
    rows.map((row) => row.levelPct),
  );
  return range(first, last + 1, SAMPLE_EVERY_MS).map((at) => ({
    at,
    levelPct: Math.floor(Math.round(levelAt(at)) / stepPct) * stepPct,
    plugged: true,
    afterBackground: false,
    measuredCurrentMa: null,
  }));
}
