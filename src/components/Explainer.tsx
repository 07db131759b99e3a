import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconDisc } from './Glyph';
import { Panel } from './Panel';
import { Body, Headline } from './Type';

interface ExplainerProps {
  icon: LucideIcon;
  title: string;
  text: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

/** The card for an empty, refused or failed state. */
export function Explainer({ icon, title, text, children }: ExplainerProps) {
  return (
    <Panel>
      <View className="items-center gap-2 px-2 py-2">
        <IconDisc icon={icon} size={28} />
        <Headline className="pt-1 text-center text-xl">{title}</Headline>
        <Body className="text-center text-muted">{text}</Body>
      </View>
      {children && <View className="gap-2">{children}</View>}
    </Panel>
  );
}
