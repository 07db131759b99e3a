import { clsx } from 'clsx';
import { View } from 'react-native';
import { clamp } from '@/domain/numbers';

const METER_TONES = {
  accent: { track: 'bg-accent-soft', fill: 'bg-accent' },
  success: { track: 'bg-success-soft', fill: 'bg-success' },
  warning: { track: 'bg-warning-soft', fill: 'bg-warning' },
};

export interface MeterProps {
  /** From 0 to 1. */
  share: number;
  tone?: keyof typeof METER_TONES;
}

/** A thin rounded bar on a tint of its colour. The figure that it shows stands beside it. */
export function Meter({ share, tone = 'accent' }: MeterProps) {
  const { track, fill } = METER_TONES[tone];
  return (
    <View className={clsx('h-2 self-stretch overflow-hidden rounded-full', track)}>
      <View
        className={clsx('h-full rounded-full', fill)}
        style={{ width: `${clamp(share, 0, 1) * 100}%`, minWidth: share > 0 ? 8 : 0 }}
      />
    </View>
  );
}
