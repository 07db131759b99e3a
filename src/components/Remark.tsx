import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { Glyph } from './Glyph';
import { Caption } from './Type';

/** Small print that belongs beside a result. */
export function Remark({ children }: { children: string }) {
  return (
    <View className="flex-row gap-2 px-1">
      <View className="pt-px">
        <Glyph icon={Info} color="muted" size={14} />
      </View>
      <Caption className="flex-1 text-xs">{children}</Caption>
    </View>
  );
}
