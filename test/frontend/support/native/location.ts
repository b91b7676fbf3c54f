// Stands in for the native module of expo-location.
import { Platform } from 'react-native';

const nativeLocation = {
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
};

const PERMISSION_DETAILS = {
  precise: { ios: { scope: 'whenInUse', accuracy: 'full' }, android: { accuracy: 'fine' } },
  approximate: { ios: { scope: 'whenInUse', accuracy: 'reduced' }, android: { accuracy: 'coarse' } },
  denied: { ios: { scope: 'none', accuracy: 'full' }, android: { accuracy: 'none' } },
};

export function setLocationPermission(access: keyof typeof PERMISSION_DETAILS): void {
  const permission = {
    granted: access !== 'denied',
    [Platform.OS]: Platform.select<object>(PERMISSION_DETAILS[access]),
  };
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(permission);
  nativeLocation.requestForegroundPermissionsAsync.mockResolvedValue(permission);
}

export function resetLocation({ lat, lng }: { lat: number; lng: number }): void {
  setLocationPermission('precise');
  nativeLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  nativeLocation.getLastKnownPositionAsync.mockResolvedValue(null);
  nativeLocation.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: lat, longitude: lng, accuracy: 10 },
  });
}

export default nativeLocation;
