import type { RadiusMapProps } from './types';

export const METERS_PER_DEGREE = 111_195;
const MARGIN_FACTOR = 1.3;

/** The position relative to the centre, and half the height of a view that shows it and the circle. */
export function measureMapView({ center, radiusM, position }: RadiusMapProps): {
  eastM: number;
  northM: number;
  halfSpanM: number;
} {
  const { lat, lng } = position ?? center;
  const eastM = (lng - center.lng) * METERS_PER_DEGREE * Math.cos((center.lat * Math.PI) / 180);
  const northM = (lat - center.lat) * METERS_PER_DEGREE;
  return {
    eastM,
    northM,
    halfSpanM: Math.max(radiusM, Math.abs(eastM), Math.abs(northM)) * MARGIN_FACTOR,
  };
}
