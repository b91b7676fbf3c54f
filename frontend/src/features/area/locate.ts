import { computeDistanceKm, type Position } from '@platazo/contract';
import { onlineManager } from '@tanstack/react-query';
import type { Services } from '../../data/services';
import { updateLocation } from '../../data/store/location';
import { updatePreferences } from '../../data/store/preferences';
import type { LocationFix } from '../../device';

const FIX_TIMEOUT_MS = 5000;
// Smaller movements are GPS noise, and each new position refetches every nearby query.
const MIN_MOVEMENT_KM = 0.03;
const MIN_COARSE_MOVEMENT_KM = 3;

/** Updates the stored position. Resolves to the current fix, or to null when access is denied or it times out. */
export async function locateDevice(
  { device, store }: Services,
  { canPrompt }: { canPrompt: boolean },
): Promise<LocationFix | null> {
  function storeFix(fix: LocationFix): LocationFix {
    const { lastPosition, coarsePosition } = store.getState().preferences;
    const position = { lat: fix.lat, lng: fix.lng };
    const hasMoved = (origin: Position | null, minDistanceKm: number) =>
      !origin || computeDistanceKm(origin, position) > minDistanceKm;
    if (hasMoved(lastPosition, MIN_MOVEMENT_KM))
      store.dispatch(updatePreferences({ lastPosition: position }));
    if (hasMoved(coarsePosition, MIN_COARSE_MOVEMENT_KM))
      store.dispatch(updatePreferences({ coarsePosition: position }));
    store.dispatch(updateLocation({ status: 'located', fix, hasLocated: true }));
    return fix;
  }

  function clearFix(status: 'denied' | 'timed_out'): null {
    // Indoors a fix often times out. The area stays if it is from this launch, or if no town can be looked up.
    const keepsArea =
      status === 'timed_out' && (store.getState().location.hasLocated || !onlineManager.isOnline());
    if (!keepsArea) store.dispatch(updatePreferences({ lastPosition: null, coarsePosition: null }));
    store.dispatch(updateLocation({ status, fix: null }));
    return null;
  }

  if (canPrompt) store.dispatch(updatePreferences({ hasAskedForLocation: true }));
  const access = await device.location.getAccess({ canPrompt }).catch(() => 'denied');
  if (access === 'denied') return clearFix('denied');
  store.dispatch(updateLocation({ isApproximate: access === 'approximate' }));

  const recentFix = await device.location.getRecentFix().catch(() => null);
  if (recentFix) storeFix(recentFix);

  const currentFix = await new Promise<LocationFix | null>((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    // A fix that arrives after the timeout is still stored.
    void device.location
      .getCurrentFix()
      .then(storeFix, () => null)
      .then((fix) => {
        clearTimeout(timer);
        resolve(fix);
      });
  });
  return currentFix ?? recentFix ?? clearFix('timed_out');
}
