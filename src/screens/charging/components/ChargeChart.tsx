import { sum } from 'd3-array';
import type { TimePoint } from '@/components/chart/geometry';
import { TimeChart } from '@/components/chart/TimeChart';
import { Panel } from '@/components/Panel';
import { Remark } from '@/components/Remark';
import { durationMs, sortLegs, stretchesOf, type Leg } from '@/domain/charging/legs';
import { isLongGap, type Curve, type Plateau } from '@/domain/charging/plateaus';
import { useFormat } from '@/state/hooks';

export function ChargeChart({ curve }: { curve: Curve }) {
  const format = useFormat();
  const { holds, settling } = sortLegs(curve.plateaus);
  const marks = [
    { label: 'Gap', periods: curve.gaps.filter(isLongGap), meaning: 'not sampled, and left out.' },
    {
      label: 'Short gap',
      periods: curve.gaps.filter((gap) => !isLongGap(gap)),
      meaning: 'not sampled, but counted.',
    },
    { label: 'Hold', periods: stretchesOf(holds), meaning: 'paused or full, and left out.' },
    { label: 'Jump', periods: stretchesOf(settling), meaning: 'of the gauge settling, left out.' },
  ].filter(({ periods }) => periods.length > 0);

  return (
    <Panel title="Level">
      <TimeChart
        name="Level"
        stretches={levelLines(curve.plateaus, holds)}
        bands={marks.flatMap(({ label, periods }) =>
          periods.map(({ from, to }) => ({ from, to, label })),
        )}
        minValueSpan={5}
        writeValue={format.pct}
        writeTime={format.time}
      />
      {marks.map(({ label, periods, meaning }) => (
        <Remark
          key={label}
        >{`${label}: ${format.duration(sum(periods, durationMs))} ${meaning}`}</Remark>
      ))}
    </Panel>
  );
}

/** A point where each level was reached. The line runs flat through a hold and breaks at a gap. */
function levelLines(plateaus: Plateau[], holds: Leg[]): TimePoint[][] {
  const holdStarts = new Set(holds.map((hold) => hold.from));
  const lines: TimePoint[][] = [];
  plateaus.forEach(({ from, to, levelPct: value, afterGap }, index) => {
    if (index === 0 || afterGap) lines.push([]);
    lines.at(-1)?.push({ at: from, value });
    const endsLine = plateaus[index + 1]?.afterGap ?? true;
    if (to > from && (endsLine || holdStarts.has(from))) lines.at(-1)?.push({ at: to, value });
  });
  return lines;
}
