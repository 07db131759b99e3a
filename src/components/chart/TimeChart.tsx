import { clsx } from 'clsx';
import { extent } from 'd3-array';
import { useState } from 'react';
import { View } from 'react-native';
import { Caption } from '../Type';
import { TimePlot, type TimePlotProps } from './TimePlot';

export interface TimeChartProps extends TimePlotProps {
  /** Starts the spoken summary. */
  name: string;
  writeValue(value: number): string;
  writeTime(at: number): string;
}

/** Values on a true time axis. Touching it shows the nearest one. */
export function TimeChart({ name, writeValue, writeTime, ...plot }: TimeChartProps) {
  const [touchedAt, setTouchedAt] = useState<number | null>(null);
  const points = plot.stretches.flat();
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;

  const touched = points.find((point) => point.at === touchedAt);
  const [lowest = 0, highest = 0] = extent(points, (point) => point.value);
  const valueRange = [...new Set([writeValue(lowest), writeValue(highest)])].join(' to ');
  const times = [...new Set([writeTime(first.at), writeTime(last.at)])];
  const summary = `${name} chart, ${times.join(' to ')}: ${valueRange}, latest ${writeValue(last.value)}`;

  return (
    <View accessible role="img" aria-label={summary} className="gap-1">
      <Caption className={clsx('text-right text-xs', touched && 'font-semibold text-foreground')}>
        {touched ? `${writeValue(touched.value)} · ${writeTime(touched.at)}` : valueRange}
      </Caption>
      <TimePlot {...plot} touched={touched} onTouch={(point) => setTouchedAt(point?.at ?? null)} />
      <View className={clsx('flex-row', times.length > 1 ? 'justify-between' : 'justify-center')}>
        {times.map((time) => (
          <Caption key={time} className="text-xs">
            {time}
          </Caption>
        ))}
      </View>
    </View>
  );
}
