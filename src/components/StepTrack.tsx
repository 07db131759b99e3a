import { clsx } from 'clsx';
import { range } from 'd3-array';
import { View } from 'react-native';

export function StepTrack({ index, count }: { index: number; count: number }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${index + 1} of ${count}`}
      className="flex-row gap-1.5"
    >
      {range(count).map((step) => (
        <View
          key={step}
          className={clsx('h-1.5 flex-1 rounded-full', step <= index ? 'bg-accent' : 'bg-border')}
        />
      ))}
    </View>
  );
}
