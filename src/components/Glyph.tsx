import { useThemeColor, type ThemeColor } from 'heroui-native/hooks';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

interface GlyphProps {
  icon: LucideIcon;
  color?: ThemeColor;
  size?: number;
  strokeWidth?: number;
}

export function Glyph({ icon: Icon, color = 'foreground', size = 20, strokeWidth }: GlyphProps) {
  return <Icon color={useThemeColor(color)} size={size} strokeWidth={strokeWidth} />;
}

export function IconDisc({ icon, size = 18 }: Pick<GlyphProps, 'icon' | 'size'>) {
  return (
    <View
      className="items-center justify-center rounded-full bg-accent-soft"
      style={{ width: size * 2, height: size * 2 }}
    >
      <Glyph icon={icon} color="accent" size={size} />
    </View>
  );
}
