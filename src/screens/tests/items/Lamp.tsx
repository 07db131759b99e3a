import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { Body, Caption } from '@/components/Type';
import { useAnnouncement } from '@/components/use-announcement';

interface LampProps {
  icon: LucideIcon;
  label: string;
  /** What is happening, or null while nothing is. */
  activity: string | null;
  whenIdle: string;
}

/** Lights up when its part of the hardware does something. */
export function Lamp({ icon, label, activity, whenIdle }: LampProps) {
  useAnnouncement(activity && `${label}: ${activity}`);
  return (
    <View
      accessible
      role="listitem"
      className={clsx(
        'min-w-28 grow basis-0 items-center gap-1 rounded-2xl p-4',
        activity ? 'bg-accent-soft' : 'bg-surface-secondary',
      )}
    >
      <Glyph icon={icon} color={activity ? 'accent' : 'muted'} size={32} />
      <Body className="text-center font-medium">{label}</Body>
      <Caption className={clsx('text-center', activity && 'text-foreground')}>
        {activity ?? whenIdle}
      </Caption>
    </View>
  );
}

export function Lamps({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}
