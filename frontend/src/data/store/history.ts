import { normalizeDishName } from '@platazo/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy';
import { resolveDraftPlace, type DraftPlace } from './drafts';
import { endSession } from './session';

const MAX_RECENT_SEARCHES = 8;
const MAX_RECENT_PLACES = 20;

/** What the current user did lately. It is erased when the session ends. */
export interface HistoryState {
  recentSearches: string[];
  recentPlaces: DraftPlace[];
  lastListId: string | null;
}

const initialState: HistoryState = { recentSearches: [], recentPlaces: [], lastListId: null };

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    addRecentSearch(state, { payload }: PayloadAction<string>) {
      if (payload === '') return;
      state.recentSearches = uniqBy([payload, ...state.recentSearches], normalizeDishName).slice(
        0,
        MAX_RECENT_SEARCHES,
      );
    },
    clearRecentSearches(state) {
      state.recentSearches = [];
    },
    addRecentPlace(state, { payload }: PayloadAction<DraftPlace>) {
      state.recentPlaces = uniqBy([payload, ...state.recentPlaces], 'id').slice(0, MAX_RECENT_PLACES);
    },
    setLastList(state, { payload }: PayloadAction<string>) {
      state.lastListId = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(endSession, () => initialState)
      .addCase(resolveDraftPlace, (state, { payload }) => {
        const places = state.recentPlaces.map((place) =>
          place.id === payload.placeId ? payload.place : place,
        );
        state.recentPlaces = uniqBy(places, 'id');
      }),
});

export const { addRecentSearch, clearRecentSearches, addRecentPlace, setLastList } = historySlice.actions;
