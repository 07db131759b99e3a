import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking } from 'react-native';
import type { System } from '@/ports/system';

// Android rejects both keep-awake calls once its activity is gone, when neither matters.
const ignore = () => undefined;

export const system: System = {
  isInFront: () => AppState.currentState !== 'background',
  onFrontChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
  keepAwake(reason) {
    activateKeepAwakeAsync(reason).catch(ignore);
    return () => void deactivateKeepAwake(reason).catch(ignore);
  },
  openSettings: () => Linking.openSettings(),
};
