import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Glyph } from './Glyph';
import { Body } from './Type';
import { useAnnouncement } from './use-announcement';

const VISIBLE_MS = 5000;
const ABOVE_TAB_BAR = 92;

const config: ToastConfig = {
  success: ({ text1 }) => <Notice text={text1} icon={CircleCheck} />,
  error: ({ text1 }) => <Notice text={text1} icon={CircleAlert} />,
};

export function Notices() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={bottom + ABOVE_TAB_BAR}
      visibilityTime={VISIBLE_MS}
    />
  );
}

function Notice({ text, icon }: { text?: string; icon: typeof CircleAlert }) {
  useAnnouncement(text);
  if (!text) return null;
  return (
    <View
      accessible
      role="alert"
      className="mx-4 flex-row items-center gap-3 self-stretch rounded-3xl bg-foreground p-4"
    >
      <Glyph icon={icon} color="background" />
      <Body className="flex-1 font-medium text-sm text-background">{text}</Body>
    </View>
  );
}
