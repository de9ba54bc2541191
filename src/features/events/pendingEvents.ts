import { v5 as createNameBasedUuid } from 'uuid';
import type { CalendarEvent, EventSummary } from '@/src/services/api/generated';
import type { PendingRecord } from '../outbox/pendingChanges';
import type { OutboxEntry } from '../outbox/types';
import { predictOccurrenceTime, predictOccurrenceTimes } from './eventTime';

/** One occurrence, or it and the later ones of its series. */
export type EventScope = 'single' | 'following';

/** `isUnconfirmed` marks a time or a room that the server has not accepted yet. */
export type PendingEvent<Item = CalendarEvent> = PendingRecord<Item> & { isUnconfirmed?: boolean };

/** The `change.fields` of an event's outbox entry: the changed fields, and what they apply to. */
export interface EventWrite extends Partial<PendingEvent> {
  /** The whole occurrence after the write, for a list that did not contain it before. */
  snapshot: CalendarEvent;
  scope: EventScope;
  /** The occurrence before a change of its recurrence. */
  replacedEvent?: CalendarEvent;
}

function isEventWrite(fields: object | undefined): fields is EventWrite {
  return fields !== undefined && 'snapshot' in fields;
}

export function findEventWrite({ change }: OutboxEntry): EventWrite | undefined {
  return change.resource === 'events' && isEventWrite(change.fields) ? change.fields : undefined;
}

export function omitPendingState({
  outboxEntry,
  isUnconfirmed,
  ...event
}: PendingEvent): CalendarEvent {
  return event;
}

function isInScope(event: EventSummary, first: EventSummary, scope: EventScope): boolean {
  if (scope === 'single' || !first.recurrence) return event.id === first.id;
  return (
    event.recurrence?.seriesId === first.recurrence.seriesId &&
    event.occurrenceIndex >= first.occurrenceIndex
  );
}

/** The ids equal the server's, so an occurrence can be changed before its series is sent. */
function expandSeries(first: CalendarEvent): CalendarEvent[] {
  if (!first.recurrence) return [first];

  const { seriesId, frequency, until } = first.recurrence;
  return predictOccurrenceTimes(first, frequency, until).map((time, occurrenceIndex) => ({
    ...first,
    ...time,
    occurrenceIndex,
    id: occurrenceIndex === 0 ? first.id : createNameBasedUuid(String(occurrenceIndex), seriesId),
  }));
}

function applyEntry<Item extends EventSummary>(
  events: PendingEvent<Item | CalendarEvent>[],
  entry: OutboxEntry,
): PendingEvent<Item | CalendarEvent>[] {
  const write = findEventWrite(entry);
  if (!write) return events;

  const { snapshot, scope, replacedEvent, ...changes } = write;
  const outboxEntry = entry.status === 'sent' ? undefined : entry;
  const otherEvents = events.filter((event) => !isInScope(event, snapshot, scope));
  if (entry.change.type === 'delete') return otherEvents;
  if (entry.change.type === 'create' || replacedEvent) {
    const isUnconfirmed = outboxEntry !== undefined;
    return [
      ...otherEvents.filter((event) => !replacedEvent || !isInScope(event, replacedEvent, scope)),
      ...expandSeries(snapshot).map((event) => ({ ...event, outboxEntry, isUnconfirmed })),
    ];
  }

  const listedEvents: typeof events = events.some(({ id }) => id === snapshot.id)
    ? events
    : [...events, snapshot];
  return listedEvents.map((event) => {
    if (!isInScope(event, snapshot, scope)) return event;

    const offset = event.occurrenceIndex - snapshot.occurrenceIndex;
    const frequency = changes.startAt ? snapshot.recurrence?.frequency : undefined;
    return {
      ...event,
      ...changes,
      ...(frequency && predictOccurrenceTime(snapshot, frequency, offset)),
      outboxEntry: event.outboxEntry?.status === 'failed' ? event.outboxEntry : outboxEntry,
    };
  });
}

/** Like `applyPendingChanges`, for writes that cover many occurrences. The caller filters and sorts. */
export function applyEventWrites<Item extends EventSummary>(
  events: Item[],
  entries: OutboxEntry[],
): PendingEvent<Item | CalendarEvent>[] {
  return entries.reduce<PendingEvent<Item | CalendarEvent>[]>(applyEntry, events);
}

/** True while the occurrence exists only in the outbox. */
export function isEventUnsent(eventId: string, entries: OutboxEntry[]): boolean {
  return entries.some((entry) => {
    const write = findEventWrite(entry);
    if (!write || entry.status === 'sent') return false;

    const addsOccurrence = write.replacedEvent !== undefined && write.replacedEvent.id !== eventId;
    if (entry.change.type !== 'create' && !addsOccurrence) return false;
    return expandSeries(write.snapshot).some(({ id }) => id === eventId);
  });
}
