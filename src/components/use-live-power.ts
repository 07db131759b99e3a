import { useIsFocused } from '@react-navigation/native';
import type { Power } from '@/domain/battery/power';
import { usePowerQuery } from '@/state/battery.api';
import { useIsInFront } from '@/state/hooks';

const REFRESH_MS = 3000;
const UNKNOWN: Power = { levelPct: null, state: null };

/** Whether the user can see this screen. */
export function useIsVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsInFront() && isFocused;
}

/** This phone's level and plug state, kept fresh while the screen is visible. */
export function useLivePower(): Power {
  const { data } = usePowerQuery(undefined, {
    skip: !useIsVisible(),
    pollingInterval: REFRESH_MS,
    refetchOnMountOrArgChange: true,
  });
  return data ?? UNKNOWN;
}
