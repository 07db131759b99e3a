import { Card } from 'heroui-native/card';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Caption } from './Type';

interface PanelProps {
  title?: string;
  subtitle?: string;
  /** Sits at the end of the title's line. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function Panel({ title, subtitle, accessory, children }: PanelProps) {
  return (
    <Card className="gap-4">
      {title && (
        <View className="flex-row flex-wrap items-start gap-x-3 gap-y-1">
          <View className="min-w-1/2 flex-1">
            <Card.Title role="heading">{title}</Card.Title>
            {subtitle && <Caption>{subtitle}</Caption>}
          </View>
          {accessory}
        </View>
      )}
      {children}
    </Card>
  );
}
