import type { Power } from '@/domain/battery/power';
import { usePowerQuery } from '@/state/battery.api';
import { useIsVisible } from './use-is-visible';

const REFRESH_MS = 3000;
const UNKNOWN: Power = { levelPct: null, state: null };

/** This phone's level and plug state, kept fresh while the screen is visible. */
export function useLivePower(): Power & { isRead: boolean } {
  const { data } = usePowerQuery(undefined, {
    skip: !useIsVisible(),
    pollingInterval: REFRESH_MS,
    refetchOnMountOrArgChange: true,
    // A poll that finds nothing new then redraws nothing.
    selectFromResult: (result) => ({ data: result.data }),
  });
  return { ...(data ?? UNKNOWN), isRead: data !== undefined };
}
