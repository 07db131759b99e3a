import { Card } from 'heroui-native/card';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Meter } from './Meter';
import { Caption, Headline, Overline } from './Type';

interface LiveBannerProps {
  overline: string;
  title: string;
  detail?: string;
  /** From 0 to 1, for work that has an end. */
  progress?: number;
  action: ReactNode;
}

/** Stands at the top of a page only while something is under way. */
export function LiveBanner({ overline, title, detail, progress, action }: LiveBannerProps) {
  return (
    <Card className="gap-3 border-2 border-accent/30 bg-accent/5 shadow-none">
      <View className="flex-row flex-wrap items-center gap-3">
        <View className="min-w-32 flex-1 gap-0.5">
          <Overline className="text-accent-soft-foreground">{overline}</Overline>
          <Headline className="tabular-nums">{title}</Headline>
          {detail && <Caption numberOfLines={2}>{detail}</Caption>}
        </View>
        {action}
      </View>
      {progress !== undefined && (
        <View
          accessible
          role="progressbar"
          aria-label={overline}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(progress * 100)}
        >
          <Meter share={progress} />
        </View>
      )}
    </Card>
  );
}
