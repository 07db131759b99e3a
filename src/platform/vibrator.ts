import { Platform, Vibration } from 'react-native';
import type { Vibrator } from '@/ports/hardware';

// Three pulses. Android alternates pause and pulse lengths. iOS takes the waits between its own
// pulses, which last 400 ms.
const PATTERN_MS = Platform.OS === 'android' ? [0, 400, 300, 400, 300, 400] : [0, 700, 700];

export const vibrator: Vibrator = {
  // Haptics would do nothing in Low Power Mode.
  play: async () => Vibration.vibrate(PATTERN_MS),
  stop: () => Vibration.cancel(),
};
