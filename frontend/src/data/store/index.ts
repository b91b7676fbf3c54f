import { combineSlices, configureStore, createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import { useDispatch, useSelector } from 'react-redux';
import { draftsSlice } from './drafts';
import { historySlice } from './history';
import { locationSlice } from './location';
import { preferencesSlice } from './preferences';
import { searchSlice } from './search';
import { selectMember, sessionSlice } from './session';

const rootReducer = combineSlices(
  sessionSlice,
  preferencesSlice,
  historySlice,
  draftsSlice,
  locationSlice,
  searchSlice,
);

export type AppState = ReturnType<typeof rootReducer>;

export function createAppStore(preloadedState: Partial<AppState>) {
  return configureStore({ reducer: rootReducer, preloadedState });
}

export type AppStore = ReturnType<typeof createAppStore>;

/** Calls `listener` whenever the selected value changes identity. Returns the function that unsubscribes. */
export function observeStore<Value>(
  store: AppStore,
  select: (state: AppState) => Value,
  listener: (value: Value, previousValue: Value) => void,
): () => void {
  let value = select(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = select(store.getState());
    if (value !== previousValue) listener(value, previousValue);
  });
}

/** The drafts of the signed-in account, oldest first. */
export const selectOwnDrafts = createSelector(
  [(state: AppState) => state.drafts.byId, (state: AppState) => state.session.account?.id],
  (draftsById, accountId) =>
    sortBy(
      Object.values(draftsById).filter((draft) => draft.ownerId === accountId),
      'updatedAt',
    ),
);

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<AppState>();
export const useMember = () => useAppSelector(selectMember);
export const useIsOwnUser = (userId: string) =>
  useAppSelector((state) => state.session.account?.id === userId);
