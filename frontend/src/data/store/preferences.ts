import type { Area, Language, Position } from '@platazo/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Settings of the device, kept across accounts. */
export interface PreferencesState {
  /** Null follows the device. */
  language: Language | null;
  hasSeenOnboarding: boolean;
  hasAskedForLocation: boolean;
  isHapticsEnabled: boolean;
  savesPhotosToLibrary: boolean;
  /** Null means "my position". */
  chosenArea: Area | null;
  /** Stands in at launch until the first fix, so that saved feeds show at once. */
  lastPosition: Position | null;
  /** Follows `lastPosition` in steps of a few kilometers. */
  coarsePosition: Position | null;
}

const initialState: PreferencesState = {
  language: null,
  hasSeenOnboarding: false,
  hasAskedForLocation: false,
  isHapticsEnabled: true,
  savesPhotosToLibrary: false,
  chosenArea: null,
  lastPosition: null,
  coarsePosition: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences: (state, { payload }: PayloadAction<Partial<PreferencesState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { updatePreferences } = preferencesSlice.actions;
