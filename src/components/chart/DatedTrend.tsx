import { clsx } from 'clsx';
import { View } from 'react-native';
import { DAY_MS } from '@/domain/time';
import { useFormat } from '@/state/hooks';
import { Caption, Figure } from '../Type';
import { useIsCramped } from '../use-is-cramped';
import { TimeChart, type TimeChartProps } from './TimeChart';

// Over a longer time, a day and month alone could be taken for the wrong year.
const YEARLESS_SPAN_MS = 180 * DAY_MS;

interface DatedTrendProps extends Omit<TimeChartProps, 'writeTime'> {
  figures: { label: string; value: string | null }[];
}

/** A chart by date, with its headline figures on the left. */
export function DatedTrend({ figures, ...chart }: DatedTrendProps) {
  const format = useFormat();
  const isCramped = useIsCramped(350);
  const points = chart.stretches.flat();
  const spanMs = (points.at(-1)?.at ?? 0) - (points[0]?.at ?? 0);

  return (
    <View className={clsx('gap-3', !isCramped && 'flex-row')}>
      <View className={clsx('gap-3', isCramped ? 'flex-row flex-wrap gap-x-8' : 'justify-center')}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible className="min-w-20">
            <Caption className="text-xs">{label}</Caption>
            <Figure value={value} className="text-lg" />
          </View>
        ))}
      </View>
      <View className={clsx(!isCramped && 'flex-1')}>
        {points.length > 1 ? (
          <TimeChart {...chart} writeTime={spanMs > YEARLESS_SPAN_MS ? format.date : format.day} />
        ) : (
          <View className="rounded-2xl bg-surface-secondary p-4">
            <Caption className="text-center">A second day’s reading starts the chart.</Caption>
          </View>
        )}
      </View>
    </View>
  );
}
