import { deviceLocation } from '@platazo/frontend/src/adapters/device-location';
import { fixtures } from '../support/fixtures';
import nativeLocation, { setLocationPermission } from '../support/native/location';

test.each(['precise', 'approximate', 'denied'] as const)('reports %s access', async (access) => {
  setLocationPermission(access);
  expect(await deviceLocation.getAccess({ canPrompt: true })).toBe(access);
});

test('reports denied access while location services are off', async () => {
  nativeLocation.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await deviceLocation.getAccess({ canPrompt: true })).toBe('denied');
});

test('shows no permission prompt when canPrompt is false', async () => {
  await deviceLocation.getAccess({ canPrompt: false });
  expect(nativeLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('gets the current fix without a system dialog', async () => {
  expect(await deviceLocation.getCurrentFix()).toEqual({ ...fixtures.position, accuracyMeters: 10 });
  expect(nativeLocation.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

test('treats a fix of unknown accuracy as imprecise', async () => {
  nativeLocation.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 1, longitude: 2, accuracy: null },
  });
  expect(await deviceLocation.getRecentFix()).toEqual({
    lat: 1,
    lng: 2,
    accuracyMeters: Number.MAX_SAFE_INTEGER,
  });
});
