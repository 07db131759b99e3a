import type { Needs } from '../context';
import { recordSnapshot } from '../storage/snapshot.service';

// Neither chore holds anything of the user's, and each is tried again soon.
const ignore = () => undefined;

/** Clears what a force-quit left in the cache, and keeps the day's storage snapshot. */
export function startHousekeeping(context: Needs<'db' | 'files' | 'monitor' | 'clock' | 'system'>) {
  context.files.clearCache().catch(ignore);
  recordSnapshot(context).catch(ignore);
  return context.system.onFrontChange((isInFront) => {
    if (isInFront) recordSnapshot(context).catch(ignore);
  });
}
