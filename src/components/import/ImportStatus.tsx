import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { importCancelled } from '@/state/import.slice';
import { Action } from '../Action';
import { LiveBanner } from '../LiveBanner';
import { ImportSummary } from './ImportSummary';

/** The progress of a running import, then its summary. */
export function ImportStatus() {
  const dispatch = useAppDispatch();
  const { queue, fraction, finished } = useAppSelector((state) => state.import);
  if (!queue[0]) return finished.length > 0 ? <ImportSummary items={finished} /> : null;

  const count = finished.length + queue.length;
  return (
    <LiveBanner
      overline="Importing"
      title={`File ${finished.length + 1} of ${count}`}
      detail={queue[0].name}
      progress={(finished.length + fraction) / count}
      action={<Action label="Cancel" onPress={() => dispatch(importCancelled())} />}
    />
  );
}
