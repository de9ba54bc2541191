import dayjs from 'dayjs';
import type { TranslationKey } from '@/src/i18n';
import type {
  CalendarEvent,
  RecurrenceFrequency,
  Room,
  UserSummary,
} from '@/src/services/api/generated';
import { toIsoDate } from '@/src/utils/dates';
import {
  getLocalRange,
  MAX_OCCURRENCE_COUNT,
  moveEventTime,
  predictOccurrenceTimes,
  suggestRange,
  type EventTime,
  type TimeRange,
} from './eventTime';

const MAX_DURATION_DAYS = 366;
const DEFAULT_SERIES_MONTHS = 3;
const DEFAULT_REMIND_MINUTES = { timed: 10, allDay: 15 * 60 };

export type RoomChoice = Pick<Room, 'id' | 'name'>;

/** The state of the event form. While `allDay` is set, `startAt` and `endAt` hold the timed alternative. */
export interface EventValues extends EventTime {
  title: string;
  attendees: UserSummary[];
  room: RoomChoice | null;
  location: string;
  remindMinutes: number | null;
  recurrence: { frequency: RecurrenceFrequency | null; until: string };
}

function buildDefaultRecurrence(start: string): EventValues['recurrence'] {
  return { frequency: null, until: toIsoDate(dayjs(start).add(DEFAULT_SERIES_MONTHS, 'month')) };
}

export function buildNewEventValues(
  range: TimeRange = suggestRange(toIsoDate()),
  room: RoomChoice | null = null,
): EventValues {
  return {
    ...range,
    room,
    title: '',
    allDay: null,
    attendees: [],
    location: '',
    remindMinutes: DEFAULT_REMIND_MINUTES.timed,
    recurrence: buildDefaultRecurrence(range.startAt),
  };
}

export function toEventValues(event: CalendarEvent): EventValues {
  const { title, allDay, roomId, roomName, remindMinutes } = event;
  const defaults = buildNewEventValues(
    allDay ? suggestRange(allDay.startDate) : getLocalRange(event),
  );
  return {
    ...defaults,
    title,
    allDay,
    remindMinutes,
    attendees: event.attendees.map(({ user }) => user),
    room: roomId && roomName ? { id: roomId, name: roomName } : null,
    location: event.location ?? '',
    recurrence: event.recurrence ?? defaults.recurrence,
  };
}

/** Also resets a reminder, since minutes before midnight do not suit an all-day event. */
export function setAllDay(values: EventValues, isAllDay: boolean): EventValues {
  const startDate = toIsoDate(values.startAt);
  const endDate = toIsoDate(dayjs(values.endAt).subtract(1, 'millisecond'));
  const remindMinutes = DEFAULT_REMIND_MINUTES[isAllDay ? 'allDay' : 'timed'];
  return {
    ...values,
    allDay: isAllDay ? { startDate, endDate } : null,
    remindMinutes: values.remindMinutes === null ? null : remindMinutes,
  };
}

/** Keeps the duration. The proposed end of the series moves too, until a frequency is chosen. */
export function moveEventStart(values: EventValues, start: string): EventValues {
  const recurrence = values.recurrence.frequency
    ? values.recurrence
    : buildDefaultRecurrence(start);
  return { ...values, ...moveEventTime(values, start), recurrence };
}

export function omitRecurrence(values: EventValues): EventValues {
  return { ...values, recurrence: { ...values.recurrence, frequency: null } };
}

export function findTimeError(
  values: EventTime & Pick<EventValues, 'recurrence'>,
): { path: string; messageKey: TranslationKey } | undefined {
  const { startAt, endAt } = getLocalRange(values);
  const endPath = values.allDay ? 'allDay.endDate' : 'endAt';
  if (endAt <= startAt) return { path: endPath, messageKey: 'events.errors.end_before_start' };
  if (dayjs(startAt).add(MAX_DURATION_DAYS, 'day').isBefore(endAt)) {
    return { path: endPath, messageKey: 'events.errors.event_too_long' };
  }

  const { frequency, until } = values.recurrence;
  const occurrenceCount = frequency ? predictOccurrenceTimes(values, frequency, until).length : 1;
  const path = 'recurrence.until';
  if (occurrenceCount === 0) return { path, messageKey: 'events.errors.until_before_start' };
  if (occurrenceCount > MAX_OCCURRENCE_COUNT) {
    return { path, messageKey: 'events.errors.too_many_occurrences' };
  }
  return undefined;
}
