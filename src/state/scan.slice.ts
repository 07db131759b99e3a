import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ScanProgress } from '@/services/storage/context';
import type { ScanOutcome } from '@/services/storage/scan.service';

interface ScanState {
  /** Null unless a scan is running. */
  progress: ScanProgress | null;
  outcome: ScanOutcome['status'] | 'failed' | null;
}

const initialState: ScanState = { progress: null, outcome: null };

export const scanSlice = createSlice({
  name: 'scan',
  initialState,
  reducers: {
    scanPressed() {},
    scanCancelled() {},
    scanProgressed: (_state, { payload }: PayloadAction<ScanProgress>) => ({
      progress: payload,
      outcome: null,
    }),
    scanEnded: (_state, { payload }: PayloadAction<ScanState['outcome']>) => ({
      progress: null,
      outcome: payload,
    }),
  },
});

export const { scanPressed, scanCancelled, scanProgressed, scanEnded } = scanSlice.actions;
