import type { MemberContext } from '../../context.js';
import type { CheckInKind, LeavePortion } from '../../db/generated.js';
import { listCurrentCheckIns } from './checkInQueries.js';
import type { CheckInStatus, UpcomingShift } from './checkInSchemas.js';
import { addDays, getToday, toLocalTime, toTimestamp } from './dates.js';
import { getDueTimeMs } from './results.js';
import { getLeavePortions, listShifts, type ScheduledShift } from './shiftQueries.js';

/** A phone can check in offline for this many days after its last response. */
const LOOKAHEAD_DAYS = 14;

function toUpcomingShift(shift: ScheduledShift, leavePortion: LeavePortion | null): UpcomingShift {
  function getDueTime(kind: CheckInKind): UpcomingShift['dueTimes'][CheckInKind] {
    const dueMs = getDueTimeMs(kind, shift, leavePortion);
    return { at: toTimestamp(dueMs), localTime: toLocalTime(dueMs, shift.timeZone) };
  }

  return {
    ...shift,
    leavePortion,
    dueTimes: { in: getDueTime('in'), out: getDueTime('out') },
    closesAt: toTimestamp(shift.closingMs),
  };
}

export async function getCheckInStatus(context: MemberContext): Promise<CheckInStatus> {
  const { userId } = context;
  const nowMs = context.clock.now().getTime();
  const today = getToday(context);
  const range = { startDate: addDays(today, -1), endDate: addDays(today, LOOKAHEAD_DAYS) };
  const shifts = (await listShifts(context, range, [userId])).filter(
    (shift) => shift.closingMs > nowMs,
  );
  const [currentShift] = shifts;
  if (!currentShift) return { shifts: [], checkIns: [] };

  const leavePortions = await getLeavePortions(context, userId, range);
  return {
    shifts: shifts.map((shift) => toUpcomingShift(shift, leavePortions.get(shift.date) ?? null)),
    checkIns: await listCurrentCheckIns(context, [userId], currentShift.date),
  };
}
