import dayjs, { type ConfigType } from 'dayjs';
import type { EventSummary, RecurrenceFrequency } from '@/src/services/api/generated';
import { addDays, toIsoDate } from '@/src/utils/dates';

export const MINUTE_MS = 60_000;
export const MAX_OCCURRENCE_COUNT = 366;
const DEFAULT_DURATION_MINUTES = 60;
const DEFAULT_START_HOUR = 9;
const FREQUENCY_UNITS = { daily: 'day', weekly: 'week', monthly: 'month' } as const;

/** Timestamps as `toISOString` writes them, so that they compare as strings. `endAt` is exclusive. */
export type TimeRange = Pick<EventSummary, 'startAt' | 'endAt'>;
export type EventTime = Pick<EventSummary, 'startAt' | 'endAt' | 'allDay'>;

/** From the start of `startDate` to the end of `endDate`, in the phone's time zone. */
export function getDateRange(startDate: string, endDate = startDate): TimeRange {
  return {
    startAt: dayjs(startDate).toISOString(),
    endAt: dayjs(addDays(endDate, 1)).toISOString(),
  };
}

/** An all-day event covers its dates in the phone's time zone, wherever it was created. */
export function getLocalRange({ startAt, endAt, allDay }: EventTime): TimeRange {
  return allDay ? getDateRange(allDay.startDate, allDay.endDate) : { startAt, endAt };
}

/** The bounds carry the phone's offset, from which the server takes the dates for all-day events. */
export function toRangeArgs({ startAt, endAt }: TimeRange): { from: string; to: string } {
  return { from: dayjs(startAt).format(), to: dayjs(endAt).format() };
}

export function isOverlapping(first: TimeRange, second: TimeRange): boolean {
  return first.startAt < second.endAt && second.startAt < first.endAt;
}

export function buildDefaultRange(start: ConfigType): TimeRange {
  const startTime = dayjs(start);
  return {
    startAt: startTime.toISOString(),
    endAt: startTime.add(DEFAULT_DURATION_MINUTES, 'minute').toISOString(),
  };
}

/** The next full hour today, and the morning on any other date. */
export function suggestRange(date: string): TimeRange {
  const isToday = date === toIsoDate();
  return buildDefaultRange(
    isToday ? dayjs().startOf('hour').add(1, 'hour') : dayjs(date).hour(DEFAULT_START_HOUR),
  );
}

/** Moves `time` to `start` and keeps its duration. */
export function moveEventTime({ startAt, endAt, allDay }: EventTime, start: ConfigType): EventTime {
  if (!allDay) {
    const end = dayjs(start).add(dayjs(endAt).diff(startAt), 'millisecond');
    return { startAt: dayjs(start).toISOString(), endAt: end.toISOString(), allDay };
  }

  const dayCount = Math.round(dayjs(start).startOf('day').diff(allDay.startDate, 'day', true));
  return {
    startAt: dayjs(startAt).add(dayCount, 'day').toISOString(),
    endAt: dayjs(endAt).add(dayCount, 'day').toISOString(),
    allDay: { startDate: toIsoDate(start), endDate: addDays(allDay.endDate, dayCount) },
  };
}

export function getStartDate({ startAt, allDay }: EventTime): string {
  return allDay?.startDate ?? toIsoDate(startAt);
}

/** Predicts the server's result, which it equals when the phone is in the event's time zone. */
export function predictOccurrenceTime(
  time: EventTime,
  frequency: RecurrenceFrequency,
  offset: number,
): EventTime {
  return moveEventTime(
    time,
    dayjs(getLocalRange(time).startAt).add(offset, FREQUENCY_UNITS[frequency]),
  );
}

/** Stops at one more than `MAX_OCCURRENCE_COUNT`. */
export function predictOccurrenceTimes(
  firstTime: EventTime,
  frequency: RecurrenceFrequency,
  until: string,
): EventTime[] {
  const times: EventTime[] = [];
  for (let offset = 0; offset <= MAX_OCCURRENCE_COUNT; offset += 1) {
    const time = predictOccurrenceTime(firstTime, frequency, offset);
    if (getStartDate(time) > until) break;
    times.push(time);
  }
  return times;
}
