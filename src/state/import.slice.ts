import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeviceChoice } from '@/domain/battery/device-choices';
import type { ImportItem } from '@/services/import/import.service';
import type { ImportOutcome } from '@/services/import/outcome';
import type { WhoseQuestion, YesNoQuestion } from '@/services/import/questions';

export interface ImportedItem {
  name: string;
  outcome: ImportOutcome;
}

interface ImportState {
  /** The first is being imported. */
  queue: ImportItem[];
  fraction: number;
  question: WhoseQuestion | YesNoQuestion | null;
  finished: ImportedItem[];
}

const initialState: ImportState = { queue: [], fraction: 0, question: null, finished: [] };

export const importSlice = createSlice({
  name: 'import',
  initialState,
  reducers: {
    importRequested(state, { payload }: PayloadAction<ImportItem[]>) {
      if (state.queue.length === 0) state.finished = [];
      state.queue.push(...payload);
    },
    importProgressed(state, { payload }: PayloadAction<number>) {
      // Coarse steps keep redrawing from slowing the import down.
      state.fraction = Math.floor(payload * 20) / 20;
    },
    questionAsked(state, { payload }: PayloadAction<WhoseQuestion | YesNoQuestion>) {
      state.question = payload;
    },
    deviceChosen(state, _answer: PayloadAction<DeviceChoice | null>) {
      state.question = null;
    },
    yesNoAnswered(state, _answer: PayloadAction<boolean>) {
      state.question = null;
    },
    importCancelled(state) {
      state.question = null;
    },
    itemFinished(state, { payload }: PayloadAction<ImportedItem>) {
      state.queue.shift();
      state.fraction = 0;
      state.finished.push(payload);
    },
    summaryDismissed(state) {
      if (state.queue.length === 0) state.finished = [];
    },
  },
});

export const selectIsImporting = (state: { import: ImportState }) => state.import.queue.length > 0;

export const {
  importRequested,
  importProgressed,
  questionAsked,
  deviceChosen,
  yesNoAnswered,
  importCancelled,
  itemFinished,
  summaryDismissed,
} = importSlice.actions;
