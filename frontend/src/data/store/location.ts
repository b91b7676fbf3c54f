import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocationFix } from '../../device';

interface LocationState {
  status: 'locating' | 'located' | 'denied' | 'timed_out';
  fix: LocationFix | null;
  isApproximate: boolean;
  /** Whether any fix has arrived since launch. */
  hasLocated: boolean;
}

const initialState: LocationState = {
  status: 'locating',
  fix: null,
  isApproximate: false,
  hasLocated: false,
};

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    updateLocation: (state, { payload }: PayloadAction<Partial<LocationState>>) => ({ ...state, ...payload }),
  },
});

export const { updateLocation } = locationSlice.actions;
