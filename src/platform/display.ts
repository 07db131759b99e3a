import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';
import type { Display } from '@/ports/hardware';

export const display: Display = {
  async brighten() {
    // Android overrides the brightness for this app alone. iOS changes the system's own setting.
    const before = Platform.OS === 'ios' ? await getBrightnessAsync() : null;
    await setBrightnessAsync(1);
    return () => (before === null ? restoreSystemBrightnessAsync() : setBrightnessAsync(before));
  },
};
