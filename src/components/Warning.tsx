import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Glyph } from './Glyph';
import { Body } from './Type';
import { useAnnouncement } from './use-announcement';

/** Says, beside the control concerned, what stands in the way and what to do. */
export function Warning({ children }: { children: string }) {
  useAnnouncement(children);
  return (
    <View
      accessible
      role="alert"
      className="flex-row items-center gap-3 rounded-2xl bg-warning-soft p-3"
    >
      <Glyph icon={TriangleAlert} color="warning-soft-foreground" />
      <Body className="flex-1 text-sm">{children}</Body>
    </View>
  );
}
