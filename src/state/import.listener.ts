import { isAnyOf } from '@reduxjs/toolkit';
import { importItem } from '@/services/import/import.service';
import type { ImportOutcome } from '@/services/import/outcome';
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
import { listenForJob } from './job';
import { preferred, type Preferences } from './preferences.slice';
import type { Listener, StartListening } from './store';

/** Works through the import queue, one item at a time. */
export function listenForImports(startListening: StartListening): void {
  const triggers = { start: importRequested, stop: importCancelled };
  listenForJob(startListening, triggers, async (listener, signal) => {
    const { dispatch, getState, extra: context } = listener;
    const onProgress = (fraction: number) => dispatch(importProgressed(fraction));
    const user = { ...askerFor(listener), signal, onProgress };

    const next = () => getState().import.queue[0];
    for (let item = next(); item; item = next()) {
      const outcome = await importItem(context, item, user);
      dispatch(preferred(preferencesAfter(outcome)));
      dispatch(itemFinished({ name: item.name, outcome }));
    }
    dispatch(api.util.invalidateTags([...ALL_DATA]));
  });
}

/** The Battery tab turns to the device just imported, and a backup brings its units. */
function preferencesAfter(outcome: ImportOutcome): Partial<Preferences> {
  if (outcome.kind === 'restored') return outcome.settings;
  return outcome.kind === 'added' && outcome.reading ? { deviceId: outcome.reading.deviceId } : {};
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
