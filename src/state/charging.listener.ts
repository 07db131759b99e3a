import { runSession } from '@/services/charging/run-session.service';
import { api } from './api';
import { sampled, sessionEnded, startPressed, stopPressed } from './charging.slice';
import { listenForJob } from './job';
import type { StartListening } from './store';

export function listenForCharging(startListening: StartListening): void {
  const triggers = { start: startPressed, stop: stopPressed };
  listenForJob(startListening, triggers, async ({ dispatch, extra: context }, signal) => {
    const session = runSession(context, signal, (charge) => dispatch(sampled(charge)));
    const outcome = await session.catch(() => 'unsaved' as const);
    dispatch(api.util.invalidateTags(['Charging']));
    dispatch(sessionEnded(outcome));
  });
}
