import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useThemeColor } from 'heroui-native/hooks';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundAction } from './Action';
import { GUTTER } from './Page';
import { Body, Headline } from './Type';

interface SheetProps {
  title: string;
  description?: string;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is rendered. */
export function Sheet({ title, description, onClose, children }: SheetProps) {
  const [surface, muted] = useThemeColor(['surface', 'muted']);
  const insets = useSafeAreaInsets();
  // The Modal brings Android's back button, and keeps screen readers off the page behind.
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView>
        <BottomSheet
          enablePanDownToClose
          accessible={false}
          onClose={onClose}
          topInset={insets.top + GUTTER}
          backdropComponent={Backdrop}
          backgroundStyle={{ backgroundColor: surface, borderRadius: 24 }}
          handleIndicatorStyle={{ backgroundColor: muted }}
        >
          <BottomSheetScrollView>
            <View className="gap-4 px-4" style={{ paddingBottom: insets.bottom + 2 * GUTTER }}>
              <View className="flex-row items-center gap-3">
                <Headline className="flex-1 text-xl">{title}</Headline>
                <RoundAction label="Close" icon={X} onPress={onClose} />
              </View>
              {description && <Body className="text-muted">{description}</Body>}
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}
