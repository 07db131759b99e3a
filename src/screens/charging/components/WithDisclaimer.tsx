import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomClearance } from '@/components/Page';
import { Caption } from '@/components/Type';
import { DISCLAIMERS } from '@/domain/disclaimers';

/** Pins the charging disclaimer below a screen, where no scrolling can hide it. */
export function WithDisclaimer({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: useBottomClearance() }}>
      <View className="flex-1">{children}</View>
      <View className="border-t border-border px-5 py-2">
        <Caption maxFontSizeMultiplier={1.2} className="text-center text-xs">
          {DISCLAIMERS.charging}
        </Caption>
      </View>
    </View>
  );
}
