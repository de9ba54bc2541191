import * as Location from 'expo-location';
import { nativeLocationProvider } from './locationProvider';

jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const GRANTED = { granted: true, status: 'granted' };

it.each([
  ['granted', true, GRANTED],
  ['denied', true, { granted: false, status: 'denied' }],
  ['approximate', true, { ...GRANTED, ios: { accuracy: 'reduced' } }],
  ['approximate', true, { ...GRANTED, android: { accuracy: 'coarse' } }],
  ['disabled', false, GRANTED],
])('reports %s access (%#)', async (expectedAccess, isServiceEnabled, permission) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(isServiceEnabled);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await nativeLocationProvider.requestAccess()).toBe(expectedAccess);
});

it("passes on a position's accuracy and mocked flag", async () => {
  const listener = jest.fn();
  await nativeLocationProvider.watchPosition(listener);
  const [, reportLocation] = Location.watchPositionAsync.mock.lastCall;

  reportLocation({
    coords: { latitude: 1, longitude: 2, accuracy: 8 },
    mocked: true,
    timestamp: 5,
  });

  expect(listener).toHaveBeenCalledWith({
    lat: 1,
    lng: 2,
    accuracyM: 8,
    isMocked: true,
    timestampMs: 5,
  });
});
