import { useEffect, useState } from 'react';
import { useServices } from '@/state/hooks';

const DOUBLE_TAP_MS = 400;

/** True while a tap could still be the second half of one that was meant for the step before. */
export function useHasJustAppeared(): boolean {
  const { clock } = useServices();
  const [hasJustAppeared, setHasJustAppeared] = useState(true);
  useEffect(() => clock.after(DOUBLE_TAP_MS, () => setHasJustAppeared(false)), [clock]);
  return hasJustAppeared;
}
