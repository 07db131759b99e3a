import { useEffect, useEffectEvent, useState } from 'react';
import { useIsVisible } from '@/components/use-is-visible';
import type { HardwareRun } from '@/services/inspection/hardware.service';
import { answerWithin } from '@/services/timing';
import { useServices } from '@/state/hooks';

// The longest run, a recording and its playback, takes about nine seconds.
const RUN_LIMIT_MS = 15_000;

/** Runs a hardware test for as long as the user can see it, and says whether it failed to start. */
export function useHardware<Status>(run: HardwareRun<Status>, onStatus?: (status: Status) => void) {
  const context = useServices();
  const isVisible = useIsVisible();
  const [hasFailed, setHasFailed] = useState(false);
  const report = useEffectEvent((status: Status) => onStatus?.(status));

  useEffect(() => {
    if (!isVisible) return;
    const controller = new AbortController();
    run(context, controller.signal, report).catch(() => setHasFailed(true));
    return () => controller.abort();
  }, [isVisible, run, context]);

  return { hasFailed };
}

/** Runs a hardware test at each `start`. Leaving the screen or the app stops it. */
export function useHardwareOnDemand<Status>(run: HardwareRun<Status>) {
  const context = useServices();
  const isVisible = useIsVisible();
  const [controller, setController] = useState<AbortController | null>(null);
  const [phase, setPhase] = useState<'idle' | 'running' | 'failed'>('idle');
  const [status, setStatus] = useState<Status | null>(null);

  useEffect(() => () => controller?.abort(), [controller, isVisible]);

  async function start() {
    controller?.abort();
    const fresh = new AbortController();
    setController(fresh);
    setPhase('running');
    const hasEnded = await answerWithin(context.clock, RUN_LIMIT_MS, () =>
      run(context, fresh.signal, setStatus).then(() => true),
    );
    if (!hasEnded) fresh.abort();
    setPhase(hasEnded ? 'idle' : 'failed');
    setStatus(null);
  }

  return { start, status, isRunning: phase === 'running', hasFailed: phase === 'failed' };
}
