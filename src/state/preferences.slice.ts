import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Units } from '@/domain/format';

/** The user's choices. These alone are kept by redux-persist. */
export interface Preferences {
  /** Null follows the locale. */
  temperatureUnit: Units['temperature'] | null;
  byteUnit: Units['bytes'];
  selfCheckAcknowledged: boolean;
  deviceId: string | null;

  drainDays: number;
}

const initialState: Preferences = {
  temperatureUnit: null,
  byteUnit: 'decimal',
  selfCheckAcknowledged: false,
  deviceId: null,

  drainDays: 7,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferred: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
    preferencesReset: () => initialState,
  },
});

export const { preferred, preferencesReset } = preferencesSlice.actions;
