import { MINUTE_MS } from '../../clock.js';
import type { CheckInKind, LeavePortion } from '../../db/generated.js';
import type { CheckIn } from './checkInSchemas.js';
import { toTimestamp } from './dates.js';
import { getMidpointMs, type TimeRange } from './shifts.js';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** An In is late from this long after it is due: 09:05:00.999 is normal and 09:05:01 is late. */
export const LATE_THRESHOLD_MS = 5 * MINUTE_MS + 1000;

interface Coordinates {
  lat: number;
  lng: number;
}

/** The haversine distance, in whole metres. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = Math.min(latTerm + lngScale * lngTerm, 1);
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine)));
}

/** Half a day's leave moves the start or the end to the middle of the shift. */
export function getDueTimeMs(
  kind: CheckInKind,
  shift: TimeRange,
  leavePortion: LeavePortion | null,
): number {
  if (kind === 'in') return leavePortion === 'morning' ? getMidpointMs(shift) : shift.startMs;
  return leavePortion === 'afternoon' ? getMidpointMs(shift) : shift.endMs;
}

type CheckInFacts = Pick<CheckIn, 'kind' | 'at' | 'field' | 'distanceM' | 'radiusM'>;

function getResult(
  { kind, at, field, distanceM, radiusM }: CheckInFacts,
  dueAt: string | null,
): CheckIn['result'] {
  if (!field && distanceM !== null && distanceM > radiusM) return 'outside';
  if (dueAt === null) return 'normal';

  const delayMs = Date.parse(at) - Date.parse(dueAt);
  if (kind === 'in') return delayMs >= LATE_THRESHOLD_MS ? 'late' : 'normal';
  return delayMs < 0 ? 'early' : 'normal';
}

export function evaluateCheckIn(
  checkIn: CheckInFacts,
  shift: TimeRange,
  leavePortion: LeavePortion | null,
): Pick<CheckIn, 'dueAt' | 'result'> {
  const dueAt =
    leavePortion === 'full' ? null : toTimestamp(getDueTimeMs(checkIn.kind, shift, leavePortion));
  return { dueAt, result: getResult(checkIn, dueAt) };
}
