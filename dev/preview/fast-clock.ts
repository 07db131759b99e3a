import { systemClock } from '@/platform/clock';
import type { Clock } from '@/ports/clock';

const LONG_WAIT_MS = 20_000;
const SHORTENED_TO_MS = 500;

/** Skips over long waits, so that a ten-minute charge takes ten seconds. Short ones are real. */
export function createFastClock(): Clock {
  let skippedMs = 0;
  const steadyMs = () => systemClock.steadyMs() + skippedMs;
  return {
    now: () => Math.round(systemClock.now() + skippedMs),
    steadyMs,
    after(delayMs, callback) {
      if (delayMs < LONG_WAIT_MS) return systemClock.after(delayMs, callback);
      const dueMs = steadyMs() + delayMs;
      return systemClock.after(SHORTENED_TO_MS, () => {
        skippedMs += Math.max(0, dueMs - steadyMs());
        callback();
      });
    },
  };
}
