import * as Location from 'expo-location';
import type { LocationFix, LocationSource } from '../device';

const RECENT_FIX_MAX_AGE_MS = 5 * 60_000;

function convertToFix({ coords }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy ?? Number.MAX_SAFE_INTEGER,
  };
}

export const deviceLocation: LocationSource = {
  async getAccess({ canPrompt }) {
    const permission = canPrompt
      ? await Location.requestForegroundPermissionsAsync()
      : await Location.getForegroundPermissionsAsync();
    if (!permission.granted || !(await Location.hasServicesEnabledAsync())) return 'denied';
    const isApproximate = permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
    return isApproximate ? 'approximate' : 'precise';
  },
  async getRecentFix() {
    const location = await Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MAX_AGE_MS });
    return location && convertToFix(location);
  },
  async getCurrentFix() {
    const location = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Closing Android's accuracy dialog returns the app to the foreground, which would request it again.
      mayShowUserSettingsDialog: false,
    });
    return convertToFix(location);
  },
};
