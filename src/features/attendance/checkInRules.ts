import type {
  CheckIn,
  CheckInKind,
  CheckInResult,
  DueTime,
  UpcomingShift,
} from '@/src/services/api/generated';
import type { Coordinates } from '@/src/services/device/types';

const EARTH_DIAMETER_M = 12_742_000;
/** 09:05:00.999 is on time for a start at 09:00, and 09:05:01 is late. */
const LATE_THRESHOLD_MS = 301_000;
const RESULT_SEVERITIES: Record<CheckInResult, number> = {
  normal: 0,
  late: 1,
  early: 1,
  outside: 2,
};

export const CHECK_IN_KINDS: CheckInKind[] = ['in', 'out'];

interface CheckInAttempt {
  kind: CheckInKind;
  timeMs: number;
  distanceM: number;
  field: boolean;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine distance, in whole metres. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return Math.round(EARTH_DIAMETER_M * Math.asin(Math.sqrt(Math.min(haversine, 1))));
}

/** The result that the server will give to `attempt`. */
export function predictResult(
  shift: UpcomingShift,
  { kind, timeMs, distanceM, field }: CheckInAttempt,
): CheckInResult {
  if (!field && distanceM > shift.rule.radiusM) return 'outside';
  if (shift.leavePortion === 'full') return 'normal';

  const dueMs = Date.parse(shift.dueTimes[kind].at);
  if (kind === 'out') return timeMs < dueMs ? 'early' : 'normal';
  return timeMs >= dueMs + LATE_THRESHOLD_MS ? 'late' : 'normal';
}

/** A second late In is worse too, since it is later than the first. */
export function isWorseCheckIn(
  next: Pick<CheckIn, 'result' | 'isUnverified'>,
  previous: Pick<CheckIn, 'result' | 'isUnverified'>,
): boolean {
  if (next.isUnverified && !previous.isUnverified) return true;
  if (next.result === 'late' && previous.result === 'late') return true;
  return RESULT_SEVERITIES[next.result] > RESULT_SEVERITIES[previous.result];
}

/** The org-local `HH:mm:ss` of `timeMs`, given a nearby `reference` whose local time is known. */
export function toOrgLocalTime(timeMs: number, reference: DueTime): string {
  // `localTime` has no milliseconds, so they are dropped from `at` too.
  const offsetMs =
    Date.parse(`2000-01-01T${reference.localTime}Z`) - new Date(reference.at).setUTCMilliseconds(0);
  return new Date(timeMs + offsetMs).toISOString().slice(11, 19);
}
