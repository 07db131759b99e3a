import { Card } from 'heroui-native/card';
import { PressableFeedback } from 'heroui-native/pressable-feedback';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph, IconDisc } from './Glyph';
import { Body, Caption, Figure } from './Type';
import { useIsCramped } from './use-is-cramped';

interface TileProps {
  icon: LucideIcon;
  title: string;
  value: string | null;
  caption?: string | null;
  onPress?(): void;
  children?: ReactNode;
}

export function Tile({ icon, title, value, caption, onPress, children }: TileProps) {
  const card = (
    <Card className="grow gap-1">
      <View className="flex-row items-center justify-between pb-1">
        <IconDisc icon={icon} size={16} />
        {onPress && <Glyph icon={ChevronRight} color="muted" size={18} />}
      </View>
      <Body className="font-medium text-sm">{title}</Body>
      <View className="min-h-8 justify-center">
        <Figure value={value} className="text-2xl tabular-nums" />
      </View>
      {caption && <Caption className="text-xs">{caption}</Caption>}
      {children && <View className="grow justify-end pt-1">{children}</View>}
    </Card>
  );

  if (!onPress) {
    return (
      <View accessible role="listitem" className="grow">
        {card}
      </View>
    );
  }
  return (
    <PressableFeedback role="button" onPress={() => onPress()} className="grow overflow-visible">
      {card}
    </PressableFeedback>
  );
}

/** Tiles two across, or one across when the text is large. */
export function TileGrid({ children }: { children: ReactNode }) {
  const isCramped = useIsCramped(280);
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(children, (tile) => (
        <View className={isCramped ? 'w-full p-1.5' : 'w-1/2 p-1.5'}>{tile}</View>
      ))}
    </View>
  );
}
