import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Charge } from '@/domain/charging/session';
import type { SessionOutcome } from '@/services/charging/run-session.service';

interface ChargingState {
  live: Charge | null;
  /** How the last press of Start turned out. */
  outcome: SessionOutcome | 'unsaved' | null;
}

const initialState: ChargingState = { live: null, outcome: null };

export const chargingSlice = createSlice({
  name: 'charging',
  initialState,
  reducers: {
    startPressed() {},
    stopPressed() {},
    sampled: (_state, { payload }: PayloadAction<Charge>) => ({ live: payload, outcome: null }),
    sessionEnded: (_state, { payload }: PayloadAction<ChargingState['outcome']>) => ({
      live: null,
      outcome: payload,
    }),
  },
});

export const { startPressed, stopPressed, sampled, sessionEnded } = chargingSlice.actions;
