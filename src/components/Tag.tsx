import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Glyph } from './Glyph';
import { Caption } from './Type';

const TONES = {
  default: { fill: 'bg-default', ink: 'muted' },
  accent: { fill: 'bg-accent-soft', ink: 'accent-soft-foreground' },
  success: { fill: 'bg-success-soft', ink: 'success-soft-foreground' },
  warning: { fill: 'bg-warning-soft', ink: 'warning-soft-foreground' },
  danger: { fill: 'bg-danger-soft', ink: 'danger-soft-foreground' },
} as const;

export interface TagProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
}

/** A status in words. Unlike HeroUI's Chip it takes no touches, so it can sit in a pressable row. */
export function Tag({ label, tone = 'default', icon }: TagProps) {
  const { fill, ink } = TONES[tone];
  return (
    <View className={clsx('flex-row items-center gap-1 rounded-full px-2.5 py-1', fill)}>
      {icon && <Glyph icon={icon} color={ink} size={14} />}
      <Caption maxFontSizeMultiplier={1.4} className="font-medium text-xs text-foreground">
        {label}
      </Caption>
    </View>
  );
}
