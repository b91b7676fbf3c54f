import { computeDistanceKm } from '@platazo/contract';
import type { Services } from '../../data/services';
import { updateLocation } from '../../data/store/location';
import { updatePreferences } from '../../data/store/preferences';
import type { LocationFix } from '../../device';

const FIX_TIMEOUT_MS = 5000;
// Smaller movements are GPS noise, and each new position refetches every nearby query.
const MIN_MOVEMENT_KM = 0.03;

/** Updates the stored position. Resolves to the current fix, or to null when access is denied or it times out. */
export async function locateDevice(
  { device, store }: Services,
  { canPrompt }: { canPrompt: boolean },
): Promise<LocationFix | null> {
  function storeFix(fix: LocationFix): LocationFix {
    const { lastPosition } = store.getState().preferences;
    if (!lastPosition || computeDistanceKm(lastPosition, fix) > MIN_MOVEMENT_KM) {
      store.dispatch(updatePreferences({ lastPosition: { lat: fix.lat, lng: fix.lng } }));
    }
    store.dispatch(updateLocation({ status: 'located', fix }));
    return fix;
  }

  function clearFix(status: 'denied' | 'timed_out'): null {
    store.dispatch(updatePreferences({ lastPosition: null }));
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
