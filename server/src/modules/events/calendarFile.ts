import { ICalCalendar } from 'ical-generator';
import { DAY_MS } from '../../clock.js';
import type { EventSummary, EventTime } from './schemas.js';

/** iCalendar's end is exclusive. The generator writes the UTC date of an all-day event's bounds. */
function getCalendarBounds({ startAt, endAt, allDay }: EventTime): { start: Date; end: Date } {
  if (!allDay) return { start: new Date(startAt), end: new Date(endAt) };
  return { start: new Date(allDay.startDate), end: new Date(Date.parse(allDay.endDate) + DAY_MS) };
}

/** Writes one VEVENT per occurrence, since each may have been edited on its own. */
export function buildCalendarFile(occurrences: EventSummary[], exportTime: Date): string {
  const calendar = new ICalCalendar({
    prodId: { company: 'Teamhall', product: 'Schedule', language: 'EN' },
    events: occurrences.map((event) => ({
      ...getCalendarBounds(event),
      id: event.id,
      stamp: exportTime,
      allDay: event.allDay !== null,
      summary: event.title,
      location: [event.roomName, event.location].filter(Boolean).join(', ') || null,
    })),
  });
  return calendar.toString();
}
