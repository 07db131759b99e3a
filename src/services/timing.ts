import type { Pace } from '@/domain/pace';
import type { Clock } from '@/ports/clock';

// Short enough that a touch is answered within a frame or two.
const SLICE_MS = 12;

/** How long the system gets to answer for a live value. It fits in the Monitor's 2 s round. */
export const READING_LIMIT_MS = 1500;

export function wait(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.after(delayMs, resolve));
}

/** Long work awaits the returned function often. It gives the screen a turn when one is due. */
export function createPacer(clock: Clock): Pace {
  let sliceStartMs = clock.steadyMs();
  return async () => {
    if (clock.steadyMs() - sliceStartMs < SLICE_MS) return;
    await wait(clock, 0);
    sliceStartMs = clock.steadyMs();
  };
}

/** The system's answer, or null if the call fails or takes longer than the limit. */
export async function answerWithin<Value>(
  clock: Clock,
  limitMs: number,
  ask: () => Promise<Value>,
): Promise<Value | null> {
  let cancelTimer = () => {};
  const timeout = new Promise<null>((resolve) => {
    cancelTimer = clock.after(limitMs, () => resolve(null));
  });
  try {
    return await Promise.race([ask(), timeout]);
  } catch {
    return null;
  } finally {
    cancelTimer();
  }
}

/** A clock whose pending timers can all be cleared at once. */
export function stoppable(clock: Clock) {
  const pending = new Set<() => void>();
  let isStopped = false;
  return {
    ...clock,
    after(delayMs: number, callback: () => void) {
      const cancel = clock.after(delayMs, () => {
        pending.delete(cancel);
        callback();
      });
      pending.add(cancel);
      return () => {
        pending.delete(cancel);
        cancel();
      };
    },
    stop() {
      isStopped = true;
      for (const cancel of pending) cancel();
    },
    isStopped: () => isStopped,
  };
}

export function untilAborted(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) resolve();
    else signal.addEventListener('abort', () => resolve());
  });
}

/** The call's result, or null as soon as the signal fires. */
export async function unlessAborted<Value>(
  signal: AbortSignal | undefined,
  call: () => Promise<Value>,
) {
  if (signal?.aborted) return null;
  let stopWaiting = () => {};
  const aborted = new Promise<null>((resolve) => {
    stopWaiting = () => resolve(null);
  });
  signal?.addEventListener('abort', stopWaiting);
  try {
    return await Promise.race([call(), aborted]);
  } finally {
    signal?.removeEventListener('abort', stopWaiting);
  }
}
