import { computeDistanceKm, type Position } from '@platazo/contract';
import { createSelector } from '@reduxjs/toolkit';
import round from 'lodash/round';
import { useAppSelector, type AppState } from '../../data/store';
import { formatDistance } from '../../i18n/formatting';
import { useLanguage } from '../../i18n/useLanguage';

const selectAreaPosition = createSelector(
  [(state: AppState) => state.preferences.chosenArea ?? state.preferences.lastPosition],
  (position): Position | null => position && { lat: position.lat, lng: position.lng },
);

/** The center that Search, Map and Community share: the chosen town, or else the device's position. */
export function useAreaPosition(): Position | null {
  return useAppSelector(selectAreaPosition);
}

/** True while there is no area yet but the device may still give one. */
export function useIsAreaPending(): boolean {
  return useAppSelector(
    (state) => selectAreaPosition(state) === null && state.location.status === 'locating',
  );
}

/** The area for feeds. It ignores a short walk, which would reload a feed and miss its offline copy. */
export function useCoarseAreaQuery(): Partial<Position> {
  const position = useAppSelector(({ preferences }) => preferences.chosenArea ?? preferences.coarsePosition);
  return position ? { lat: round(position.lat, 2), lng: round(position.lng, 2) } : {};
}

export function useDistanceLabel(target: Position): string | null {
  const position = useAreaPosition();
  const language = useLanguage();
  return position && formatDistance(computeDistanceKm(position, target), language);
}
