import type { LocationAccess, LocationProvider } from '@/src/services/device/types';
import { getPreviewSetting, isPermissionDenied } from './settings';

/** 42 m from the demo company's office at 52.52, 13.405. */
const DEFAULT_POSITION = '52.5198,13.405527';
const UPDATE_INTERVAL_MS = 3000;

async function getAccess(): Promise<LocationAccess> {
  if (isPermissionDenied('location-service')) return 'disabled';
  if (isPermissionDenied('precise-location')) return 'approximate';
  return isPermissionDenied('location') ? 'denied' : 'granted';
}

export const browserLocationProvider: LocationProvider = {
  getAccess,
  requestAccess: getAccess,
  async watchPosition(listener) {
    const [lat = 0, lng = 0] = (getPreviewSetting('position') ?? DEFAULT_POSITION)
      .split(',')
      .map(Number);
    function reportPosition(): void {
      listener({
        lat,
        lng,
        accuracyM: 8,
        isMocked: getPreviewSetting('mocked') !== null,
        timestampMs: Date.now(),
      });
    }

    reportPosition();
    const timer = setInterval(reportPosition, UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
