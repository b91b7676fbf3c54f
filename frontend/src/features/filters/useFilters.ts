import type { DietTag } from '@platazo/contract';
import { createSelector } from '@reduxjs/toolkit';
import xor from 'lodash/xor';
import { useAppSelector, type AppState } from '../../data/store';

const NO_DIET_TAGS: DietTag[] = [];

const selectFilters = createSelector(
  [
    (state: AppState) => state.search.filters,
    (state: AppState) => state.session.account?.dietPrefs ?? NO_DIET_TAGS,
  ],
  ({ radius, sort, diet: chosenDiet, ...otherFilters }, dietPrefs) => {
    const diet = chosenDiet ?? dietPrefs;
    const hasChosenValue = Object.values({ sort, ...otherFilters }).some((value) => value !== undefined);
    return {
      radius,
      sort: sort ?? 'best',
      dietPrefs,
      /** The filters that Search and Map both send. */
      dishFilters: { ...otherFilters, diet },
      hasCustomFilters: hasChosenValue || xor(diet, dietPrefs).length > 0,
    };
  },
);

export function useFilters() {
  return useAppSelector(selectFilters);
}
