import { DateTime, type DurationLike } from 'luxon';
import { InvalidFieldError } from '../../http/errors.js';
import type { EventTime, NewRecurrence } from './schemas.js';

const MAX_OCCURRENCE_COUNT = 366;
export const MAX_DURATION_DAYS = 366;
const MIN_YEAR = 1970;
const MAX_YEAR = 2199;
const FREQUENCY_UNITS = { daily: 'days', weekly: 'weeks', monthly: 'months' };

function formatIsoDate(time: DateTime): string {
  return time.toFormat('yyyy-MM-dd');
}

function formatTimestamp(time: DateTime): string {
  return time.toJSDate().toISOString();
}

/** `end` is exclusive. */
function buildEventTime(start: DateTime, end: DateTime, isAllDay: boolean): EventTime {
  return {
    startAt: formatTimestamp(start),
    endAt: formatTimestamp(end),
    allDay: isAllDay
      ? { startDate: formatIsoDate(start), endDate: formatIsoDate(end.minus({ milliseconds: 1 })) }
      : null,
  };
}

function parseBounds(
  { startAt, endAt, allDay }: Partial<EventTime>,
  zone: string,
): [DateTime, DateTime] {
  if (allDay) {
    const lastDay = DateTime.fromISO(allDay.endDate, { zone });
    return [DateTime.fromISO(allDay.startDate, { zone }), lastDay.plus({ days: 1 }).startOf('day')];
  }
  if (!startAt || !endAt) {
    const field = startAt ? 'endAt' : 'startAt';
    throw new InvalidFieldError(
      field,
      'validation_failed',
      'Expected a timestamp unless allDay is set',
    );
  }
  return [
    DateTime.fromJSDate(new Date(startAt), { zone }),
    DateTime.fromJSDate(new Date(endAt), { zone }),
  ];
}

/** Validates the time fields of a request and derives the missing ones. */
export function resolveEventTime(input: Partial<EventTime>, zone: string): EventTime {
  const [start, end] = parseBounds(input, zone);
  if (start.year < MIN_YEAR || start.year > MAX_YEAR) {
    const detail = `Expected a year from ${MIN_YEAR} to ${MAX_YEAR}, received ${start.year}`;
    throw new InvalidFieldError('startAt', 'validation_failed', detail);
  }
  if (end <= start) {
    throw new InvalidFieldError('endAt', 'end_before_start', 'Expected an end after the start');
  }
  if (end > start.plus({ days: MAX_DURATION_DAYS })) {
    throw new InvalidFieldError(
      'endAt',
      'event_too_long',
      `Expected a duration of at most ${MAX_DURATION_DAYS} days`,
    );
  }
  return buildEventTime(start, end, Boolean(input.allDay));
}

export function isSameTime(first: EventTime, second: EventTime): boolean {
  return (
    first.startAt === second.startAt &&
    first.endAt === second.endAt &&
    Boolean(first.allDay) === Boolean(second.allDay)
  );
}

export function getStartDate({ startAt, allDay }: EventTime, zone: string): string {
  return allDay?.startDate ?? formatIsoDate(DateTime.fromISO(startAt, { zone }));
}

/** An `offset` in days, weeks or months keeps the time of day in `zone`. */
function shiftEventTime(time: EventTime, offset: DurationLike, zone: string): EventTime {
  const [start, end] = parseBounds(time, zone);
  const shiftedStart = start.plus(offset);
  if (!time.allDay) return buildEventTime(shiftedStart, shiftedStart.plus(end.diff(start)), false);

  const days = Math.round(end.diff(start, 'days').days);
  return buildEventTime(
    shiftedStart.startOf('day'),
    shiftedStart.plus({ days }).startOf('day'),
    true,
  );
}

/** Postpones `time` by the interval from `from` to `to`, rounded up to days for an all-day event. */
export function postponeEventTime(
  time: EventTime,
  { from, to }: { from: string; to: string },
  zone: string,
): EventTime {
  const [start, end] = parseBounds({ startAt: from, endAt: to }, zone);
  const offset = time.allDay ? { days: Math.ceil(end.diff(start, 'days').days) } : end.diff(start);
  return shiftEventTime(time, offset, zone);
}

/** A day that a month lacks becomes that month's last day. */
export function getOccurrenceTime(
  firstTime: EventTime,
  frequency: NewRecurrence['frequency'],
  index: number,
  zone: string,
): EventTime {
  return shiftEventTime(firstTime, { [FREQUENCY_UNITS[frequency]]: index }, zone);
}

export function listOccurrenceTimes(
  firstTime: EventTime,
  recurrence: NewRecurrence,
  zone: string,
): EventTime[] {
  if (recurrence.until < getStartDate(firstTime, zone)) {
    throw new InvalidFieldError(
      'recurrence.until',
      'until_before_start',
      'Expected a date on or after the start',
    );
  }

  const times: EventTime[] = [];
  while (times.length <= MAX_OCCURRENCE_COUNT) {
    const time = getOccurrenceTime(firstTime, recurrence.frequency, times.length, zone);
    if (getStartDate(time, zone) > recurrence.until) return times;
    times.push(time);
  }
  throw new InvalidFieldError(
    'recurrence.until',
    'too_many_occurrences',
    `Expected at most ${MAX_OCCURRENCE_COUNT} occurrences`,
  );
}
