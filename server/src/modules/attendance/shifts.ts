import { DAY_MS, HOUR_MS } from '../../clock.js';
import { addDays, parseLocalTime } from './dates.js';
import type { RuleTerms } from './ruleSchemas.js';

const EARLY_ARRIVAL_MARGIN_MS = 2 * HOUR_MS;
const OVERTIME_MARGIN_MS = 6 * HOUR_MS;

export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** A rule's hours on one work date. */
export interface Shift extends TimeRange {
  date: string;
  timeZone: string;
}

export function buildShift(
  { startTime, endTime }: Pick<RuleTerms, 'startTime' | 'endTime'>,
  date: string,
  timeZone: string,
): Shift {
  return {
    date,
    timeZone,
    startMs: parseLocalTime(date, startTime, timeZone),
    endMs: parseLocalTime(endTime > startTime ? date : addDays(date, 1), endTime, timeZone),
  };
}

export function getMidpointMs({ startMs, endMs }: TimeRange): number {
  return (startMs + endMs) / 2;
}

/** The earliest time at which a check-in can belong to `shift`. */
export function getOpeningTimeMs({ date, timeZone, startMs }: Shift): number {
  return Math.min(parseLocalTime(date, '00:00', timeZone), startMs - EARLY_ARRIVAL_MARGIN_MS);
}

/**
 * The time from which check-ins belong to `nextShift`: midnight, moved out of the margins after
 * `shift` and before `nextShift`. Neither margin exceeds half of the gap between the shifts.
 */
export function getClosingTimeMs(shift: Shift, nextShift: Shift): number {
  const halfGapMs = (nextShift.startMs - shift.endMs) / 2;
  const earliestMs = shift.endMs + Math.min(OVERTIME_MARGIN_MS, halfGapMs);
  const latestMs = nextShift.startMs - Math.min(EARLY_ARRIVAL_MARGIN_MS, halfGapMs);
  const midnightMs = parseLocalTime(nextShift.date, '00:00', nextShift.timeZone);
  return Math.min(Math.max(midnightMs, earliestMs), latestMs);
}

/** Returns the occurrence of the local `time` that is nearest to the middle of `shift`. */
export function resolveShiftTime(shift: Shift, time: string): number {
  const sameDateMs = parseLocalTime(shift.date, time, shift.timeZone);
  const dayOffset = Math.round((getMidpointMs(shift) - sameDateMs) / DAY_MS);
  return parseLocalTime(addDays(shift.date, dayOffset), time, shift.timeZone);
}
