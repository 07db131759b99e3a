import type { ScanProgress } from '@/services/storage/context';
import { scanLibrary } from '@/services/storage/scan.service';
import { api } from './api';
import { listenForJob } from './job';
import { scanCancelled, scanEnded, scanPressed, scanProgressed } from './scan.slice';
import type { StartListening } from './store';

export function listenForScans(startListening: StartListening): void {
  const triggers = { start: scanPressed, stop: scanCancelled };
  listenForJob(startListening, triggers, async ({ dispatch, getState, extra: context }, signal) => {
    const showResults = () => dispatch(api.util.invalidateTags(['Storage']));

    function onProgress(progress: ScanProgress) {
      if (progress.hasEarlyResults && !getState().scan.progress?.hasEarlyResults) showResults();
      dispatch(scanProgressed(progress));
    }

    const letScreenLock = context.system.keepAwake('scan');
    const outcome = await scanLibrary(context, { signal, onProgress }).catch(() => null);
    letScreenLock();
    showResults();
    dispatch(scanEnded(outcome?.status ?? 'failed'));
  });
}
