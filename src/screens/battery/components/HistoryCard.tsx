import { useState } from 'react';
import { DatedTrend } from '@/components/chart/DatedTrend';
import { splitAtGaps } from '@/components/chart/geometry';
import { ChoiceStrip } from '@/components/ChoiceStrip';
import { Panel } from '@/components/Panel';
import type { BatteryRecord } from '@/domain/battery/record';
import { DAY_MS } from '@/domain/time';
import { useFormat } from '@/state/hooks';
import { MEASURES, writeChange } from '../measures';

const SERIES = [
  { label: 'Health', value: { measure: MEASURES.health, minValueSpan: 3 } },
  { label: 'Capacity', value: { measure: MEASURES.fullCapacity, minValueSpan: 100 } },
  { label: 'Cycles', value: { measure: MEASURES.cycles, minValueSpan: 10 } },
] as const;

// Wear is slow, so readings a few months apart are still joined.
const LONGEST_LINE_MS = 100 * DAY_MS;

interface HistoryCardProps {
  trend: BatteryRecord[];
  replacedAt: number | null;
}

export function HistoryCard({ trend, replacedAt }: HistoryCardProps) {
  const format = useFormat();
  const [series, setSeries] = useState<(typeof SERIES)[number]['value']>(SERIES[0].value);
  const { measure, minValueSpan } = series;

  const points = trend.flatMap((record) => {
    const value = measure.of(record);
    return value === null ? [] : [{ at: record.measuredAt, value }];
  });
  const [first, last] = [points[0]?.value ?? null, points.at(-1)?.value ?? null];
  const change = { label: 'Change', value: writeChange(measure, first, last, format) };

  return (
    <Panel
      title="History"
      subtitle={
        replacedAt ? `Since the new battery, first seen ${format.date(replacedAt)}` : undefined
      }
    >
      <ChoiceStrip label="Measure" options={SERIES} value={series} onChange={setSeries} />
      <DatedTrend
        name={measure.label}
        stretches={splitAtGaps(points, LONGEST_LINE_MS)}
        minValueSpan={minValueSpan}
        writeValue={format[measure.unit]}
        figures={[
          { label: 'Latest', value: format[measure.unit](last) },
          ...(points.length > 1 ? [change] : []),
        ]}
      />
    </Panel>
  );
}
