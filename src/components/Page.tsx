import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const GUTTER = 16;
// Leaves room for a field's error message above the keyboard.
const KEYBOARD_CLEARANCE = 64;

/** The room that the home bar needs. In a tab, the tab bar has made it already. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

interface PageProps {
  children: ReactNode;
  /** The screen's main buttons, pinned below the cards. */
  footer?: ReactNode;
  /** Names what has appeared at the top. The page scrolls there whenever it changes. */
  newsAtTop?: string | null;
}

/** One scrolling column of cards. */
export function Page({ children, footer, newsAtTop }: PageProps) {
  const scroller = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  useEffect(() => {
    if (newsAtTop) scroller.current?.scrollTo({ y: 0 });
  }, [newsAtTop]);
  const clearance = useBottomClearance();
  const paddingBottom = 2 * GUTTER + (footer ? 0 : clearance);
  return (
    <View className="flex-1 bg-background">
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ padding: GUTTER, gap: GUTTER, paddingBottom }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && <PageFooter>{footer}</PageFooter>}
    </View>
  );
}

export function PageFooter({ children }: { children: ReactNode }) {
  const paddingBottom = GUTTER + useBottomClearance();
  return (
    <View className="gap-2 rounded-t-3xl bg-surface p-4" style={{ paddingBottom }}>
      {children}
    </View>
  );
}
