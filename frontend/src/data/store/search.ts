import {
  DEFAULT_RADIUS_KM,
  type Cuisine,
  type DietTag,
  type SearchSort,
  type Verdict,
} from '@platazo/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { endSession } from './session';

export interface SearchFilters {
  cuisine?: Cuisine;
  /** Undefined applies the account's diet preferences. */
  diet?: DietTag[];
  verdict?: Verdict;
  maxPrice?: number;
  followedOnly?: boolean;
  radius: number;
  /** Undefined sorts by best match, and keeps Search on its home until there is text. */
  sort?: SearchSort;
}

const initialState: { text: string; filters: SearchFilters } = {
  text: '',
  filters: { radius: DEFAULT_RADIUS_KM },
};

/** The text and filters that Search and Map share. */
export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    setSearchText(state, { payload }: PayloadAction<string>) {
      state.text = payload;
    },
    updateFilters(state, { payload }: PayloadAction<Partial<SearchFilters>>) {
      Object.assign(state.filters, payload);
    },
    resetFilters(state) {
      state.filters = initialState.filters;
    },
  },
  extraReducers: (builder) => builder.addCase(endSession, () => initialState),
});

export const { setSearchText, updateFilters, resetFilters } = searchSlice.actions;
