import * as Location from 'expo-location';
import type { LocationAccess, LocationProvider } from './types';

const UPDATE_INTERVAL_MS = 3000;

async function describeAccess({
  granted,
  status,
  ios,
  android,
}: Location.LocationPermissionResponse): Promise<LocationAccess> {
  // iOS reports the permission as denied while the service is off, so the service comes first.
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  const isApproximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return granted && isApproximate ? 'approximate' : status;
}

export const nativeLocationProvider: LocationProvider = {
  getAccess: async () => describeAccess(await Location.getForegroundPermissionsAsync()),
  requestAccess: async () => describeAccess(await Location.requestForegroundPermissionsAsync()),

  async watchPosition(listener) {
    const options = {
      accuracy: Location.Accuracy.Highest,
      timeInterval: UPDATE_INTERVAL_MS,
      distanceInterval: 0,
    };
    const subscription = await Location.watchPositionAsync(
      options,
      ({ coords, mocked, timestamp }) =>
        listener({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          isMocked: mocked ?? false,
          timestampMs: timestamp,
        }),
    );
    return () => subscription.remove();
  },
};
