import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useServices } from '@/state/hooks';

/** Whether the user can see this screen: it has the focus, and the app is in front. */
export function useIsVisible(): boolean {
  const { system } = useServices();
  const isInFront = useSyncExternalStore(system.onFrontChange, system.isInFront);
  return useIsFocused() && isInFront;
}
