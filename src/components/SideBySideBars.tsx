import { clsx } from 'clsx';
import { View } from 'react-native';
import { Meter, type MeterProps } from './Meter';
import { Caption, Figure, Overline } from './Type';
import { useIsCramped } from './use-is-cramped';

interface Bar extends MeterProps {
  label: string;
  value: string | null;
  caption?: string | null;
}

export function SideBySideBars({ bars }: { bars: Bar[] }) {
  const isCramped = useIsCramped(350);
  return (
    <View className={clsx('gap-3', !isCramped && 'flex-row')}>
      {bars.map(({ label, value, caption, share, tone }) => (
        <View
          key={label}
          accessible
          role="listitem"
          className={clsx('gap-1.5', !isCramped && 'flex-1 items-center')}
        >
          <Overline>{label}</Overline>
          <Meter share={share} tone={tone} />
          <View className={clsx('items-center', isCramped && 'flex-row flex-wrap gap-x-2')}>
            <Figure value={value} className="text-lg" />
            {caption && <Caption className="text-center text-xs">{caption}</Caption>}
          </View>
        </View>
      ))}
    </View>
  );
}
