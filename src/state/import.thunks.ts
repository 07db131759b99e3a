import { addListener } from '@reduxjs/toolkit';
import Toast from 'react-native-toast-message';
import type { ImportOutcome } from '@/services/import/outcome';
import type { Submission } from '@/services/import/save-findings.service';
import { importRequested, itemFinished } from './import.slice';
import type { AppDispatch } from './store';

/** Imports a typed reading, and tells its form whether it may let go of what was typed. */
export function submitReading(submission: Submission) {
  return async (dispatch: AppDispatch) => {
    const outcome = await new Promise<ImportOutcome>((resolve) => {
      dispatch(
        addListener({
          actionCreator: itemFinished,
          effect({ payload }, { unsubscribe }) {
            if (payload.name !== submission.name) return;
            unsubscribe();
            resolve(payload.outcome);
          },
        }),
      );
      dispatch(importRequested([submission]));
    });

    if (outcome.kind === 'refused') {
      Toast.show({ type: 'error', text1: `${outcome.message} ${outcome.cause}` });
    }
    return { error: outcome.kind === 'refused' || outcome.kind === 'skipped' };
  };
}
