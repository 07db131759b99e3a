import { runSession } from '@/services/charging/run-session.service';
import { api } from './api';
import { sampled, sessionEnded, startPressed, stopPressed } from './charging.slice';
import type { StartListening } from './store';

/** The session lives here and not in a screen, so that it goes on when the user changes tab. */
export function listenForCharging(startListening: StartListening): void {
  let running: AbortController | null = null;

  startListening({ actionCreator: stopPressed, effect: () => running?.abort() });

  startListening({
    actionCreator: startPressed,
    async effect(_action, { dispatch, extra: context }) {
      if (running) return;
      running = new AbortController();
      const session = runSession(context, running.signal, (charge) => dispatch(sampled(charge)));
      const outcome = await session.catch(() => 'unsaved' as const);
      running = null;
      dispatch(api.util.invalidateTags(['Charging']));
      dispatch(sessionEnded(outcome));
    },
  });
}
