import { isAnyOf } from '@reduxjs/toolkit';
import { importItem } from '@/services/import/import.service';
import type { Asker, WhoseQuestion, YesNoQuestion } from '@/services/import/questions';
import { ALL_DATA, api } from './api';
import {
  deviceChosen,
  importCancelled,
  importProgressed,
  importRequested,
  itemFinished,
  questionAsked,
  yesNoAnswered,
} from './import.slice';
import { preferred } from './preferences.slice';
import type { Listener, StartListening } from './store';

/** Works through the import queue, one item at a time. */
export function listenForImports(startListening: StartListening): void {
  let running: AbortController | null = null;

  startListening({ actionCreator: importCancelled, effect: () => running?.abort() });

  startListening({
    actionCreator: importRequested,
    async effect(_action, listener) {
      if (running) return;
      running = new AbortController();
      const { dispatch, getState, extra: context } = listener;
      const user = {
        ...askerFor(listener),
        signal: running.signal,
        onProgress: (fraction: number) => dispatch(importProgressed(fraction)),
      };

      const next = () => getState().import.queue[0];
      for (let item = next(); item; item = next()) {
        dispatch(itemFinished({ name: item.name, outcome: await importItem(context, item, user) }));
      }
      running = null;
      dispatch(api.util.invalidateTags([...ALL_DATA]));
    },
  });

  // The screens turn to what was just imported.
  startListening({
    actionCreator: itemFinished,
    effect({ payload: { outcome } }, { dispatch }) {
      if (outcome.kind !== 'added') return;
      if (outcome.reading) dispatch(preferred({ deviceId: outcome.reading.record.deviceId }));
      if (outcome.configId) dispatch(preferred({ configId: outcome.configId }));
    },
  });
}

function askerFor({ dispatch, take }: Listener): Asker {
  async function ask(question: WhoseQuestion | YesNoQuestion) {
    dispatch(questionAsked(question));
    const [answer] = await take(isAnyOf(deviceChosen, yesNoAnswered, importCancelled));
    if (importCancelled.match(answer)) throw new Error('Cancelled');
    return answer;
  }

  return {
    async chooseDevice(question) {
      const answer = await ask(question);
      return deviceChosen.match(answer) ? answer.payload : null;
    },
    confirm: async (question) => (await ask(question)).payload === true,
  };
}
