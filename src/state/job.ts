import type { Listener, StartListening } from './store';

interface Triggers {
  start: { type: string };
  stop: { type: string };
}

/**
 * Long work that lives in the store, so that it goes on when the user changes screen.
 * It runs once at a time: starting it again while it runs does nothing.
 */
export function listenForJob(
  startListening: StartListening,
  { start, stop }: Triggers,
  job: (listener: Listener, signal: AbortSignal) => Promise<void>,
): void {
  let running: AbortController | null = null;

  startListening({ type: stop.type, effect: () => running?.abort() });
  startListening({
    type: start.type,
    async effect(_action, listener) {
      if (running) return;
      running = new AbortController();
      try {
        await job(listener, running.signal);
      } finally {
        running = null;
      }
    },
  });
}
