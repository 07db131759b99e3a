import { clsx } from 'clsx';
import { Button } from 'heroui-native/button';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph } from './Glyph';

const TONES = {
  main: { variant: 'primary', fill: 'bg-accent-strong', ink: 'accent-foreground' },
  plain: { variant: 'tertiary', fill: 'bg-border', ink: 'foreground' },
  quiet: { variant: 'ghost', fill: '', ink: 'foreground' },
  risky: { variant: 'danger-soft', fill: '', ink: 'danger-soft-foreground' },
  destroy: { variant: 'danger', fill: 'bg-danger-strong', ink: 'danger-foreground' },
} as const;

export interface ActionProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  tone?: keyof typeof TONES;
  isDisabled?: boolean;
  /** Shares the width of an `ActionRow`. */
  isInRow?: boolean;
}

/** A pill button. It grows taller, and does not clip, when the text is large. */
export function Action({ label, onPress, icon, tone = 'plain', isDisabled, isInRow }: ActionProps) {
  const { variant, fill, ink } = TONES[tone];
  return (
    <Button
      variant={variant}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      className={clsx('h-auto min-h-12 py-2', fill, isInRow && 'grow px-3')}
    >
      {icon && <Glyph icon={icon} color={ink} size={18} />}
      <Button.Label className="shrink text-center">{label}</Button.Label>
    </Button>
  );
}

/** Buttons side by side, which wrap when they no longer fit. */
export function ActionRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

export function RoundAction({ label, icon, onPress }: ActionProps & { icon: LucideIcon }) {
  return (
    <Button
      isIconOnly
      variant="tertiary"
      aria-label={label}
      onPress={() => onPress()}
      className="size-11"
    >
      <Glyph icon={icon} />
    </Button>
  );
}
