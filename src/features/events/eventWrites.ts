import { shallowEqual } from 'react-redux';
import {
  api,
  type CalendarEvent,
  type RespondToEventApiArg,
  type UserSummary,
} from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { pickChangedFields } from '@/src/utils/changedFields';
import { generateId } from '@/src/utils/ids';
import { selectUnsentEntries } from '../outbox/outboxSlice';
import { discardEntry, saveEntry } from '../outbox/outboxStorage';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';
import type { NewOutboxEntry, OutboxEntry, PendingChange } from '../outbox/types';
import { toUserSummary } from '../profile/profile';
import { getLocalRange } from './eventTime';
import type { EventValues } from './eventValues';
import {
  omitPendingState,
  type EventScope,
  type EventWrite,
  type PendingEvent,
} from './pendingEvents';

type QueuedWrite = AppThunk<Promise<WriteOutcome>>;
type EventIdentity = Pick<CalendarEvent, 'id' | 'orgId' | 'owner' | 'timeZone'>;
export type InvitationResponse = RespondToEventApiArg['body']['response'];

const SUMMARY_KEYS = {
  create: 'events.new',
  update: 'events.event',
  delete: 'events.delete',
} as const;

function buildWriteOptions(
  type: PendingChange['type'],
  event: PendingEvent,
  write: EventWrite,
): Pick<NewOutboxEntry, 'orderingKey' | 'summary' | 'change'> {
  return {
    // An unsent change of the recurrence has another seriesId, and must still be sent first.
    orderingKey: event.outboxEntry?.orderingKey ?? event.recurrence?.seriesId ?? event.id,
    summary: { titleKey: SUMMARY_KEYS[type], text: write.snapshot.title },
    change: { resource: 'events', recordId: event.id, type, fields: write },
  };
}

/** The first occurrence of a new series, or a single event, before anyone has responded. */
function buildEvent(
  { id, orgId, owner, timeZone }: EventIdentity,
  values: EventValues,
): CalendarEvent {
  const { frequency, until } = values.recurrence;
  return {
    ...getLocalRange(values),
    id,
    orgId,
    timeZone,
    ownerId: owner.id,
    owner: toUserSummary(owner),
    title: values.title.trim(),
    allDay: values.allDay,
    attendeeIds: values.attendees.map((user) => user.id),
    attendees: values.attendees.map((user) => ({ user, response: 'pending' })),
    roomId: values.room?.id ?? null,
    roomName: values.room?.name ?? null,
    location: values.location.trim() || null,
    remindMinutes: values.remindMinutes,
    recurrence: frequency && { seriesId: generateId(), frequency, until },
    occurrenceIndex: 0,
    ownResponse: 'accepted',
    canEdit: true,
  };
}

export function createEvent(identity: EventIdentity, values: EventValues): QueuedWrite {
  const event = buildEvent(identity, values);
  const { id, orgId, title, attendeeIds, roomId, location, remindMinutes } = event;
  const { startAt, endAt, allDay, timeZone, recurrence } = event;
  const time = { startAt, endAt, allDay, timeZone, recurrence };
  return submitWrite(
    api.endpoints.createEvent,
    { orgId, body: { id, title, attendeeIds, roomId, location, remindMinutes, ...time } },
    buildWriteOptions('create', event, { snapshot: event, scope: 'following' }),
  );
}

function findRefusedCreation({ outboxEntry: entry }: PendingEvent): OutboxEntry | undefined {
  const isRefused = entry?.status === 'failed' && !entry.mayBeApplied;
  return isRefused && entry.change.type === 'create' ? entry : undefined;
}

/** Discards a refused creation and the writes that wait behind it, and returns their entries. */
function discardCreation({ orderingKey }: OutboxEntry): AppThunk<Promise<OutboxEntry[]>> {
  return async (dispatch, getState) => {
    const entries = selectUnsentEntries(getState()).filter(
      (entry) => entry.orderingKey === orderingKey,
    );
    // The creation goes last, since its removal would release the others.
    for (const entry of [...entries].reverse()) await dispatch(discardEntry(entry));
    return entries;
  };
}

/** The previous entries come back when `write` is refused too, so that the event is not lost. */
function replaceCreation(creation: OutboxEntry, write: QueuedWrite): QueuedWrite {
  return async (dispatch) => {
    const discardedEntries = await dispatch(discardCreation(creation));
    try {
      return await dispatch(write);
    } catch (error) {
      for (const entry of discardedEntries) await dispatch(saveEntry(entry));
      throw error;
    }
  };
}

/** Sends only the values that differ from `event`. */
export function editEvent(
  event: PendingEvent,
  values: EventValues,
  chosenScope: EventScope,
): QueuedWrite {
  const refusedCreation = findRefusedCreation(event);
  if (refusedCreation) return replaceCreation(refusedCreation, createEvent(event, values));

  const previous = omitPendingState(event);
  const next = buildEvent(event, values);
  const { title, roomId, roomName, location, remindMinutes, attendeeIds, allDay, recurrence } =
    next;
  const hasNewTime =
    !shallowEqual(getLocalRange(previous), getLocalRange(next)) ||
    !shallowEqual(previous.allDay, allDay);
  const hasNewRecurrence =
    previous.recurrence?.frequency !== recurrence?.frequency ||
    previous.recurrence?.until !== recurrence?.until;
  const body = {
    ...pickChangedFields(previous, { title, roomId, location, remindMinutes }),
    ...(!shallowEqual(previous.attendeeIds, attendeeIds) && { attendeeIds }),
    ...(hasNewTime && { ...getLocalRange(next), allDay }),
    ...(hasNewRecurrence && { recurrence }),
  };

  const attendees = next.attendees.map(
    (attendee) => previous.attendees.find(({ user }) => user.id === attendee.user.id) ?? attendee,
  );
  const changes = {
    ...body,
    ...pickChangedFields(previous, { roomName }),
    ...(body.attendeeIds && { attendees }),
    ...(hasNewRecurrence && { occurrenceIndex: 0 }),
  };
  const scope = hasNewRecurrence ? 'following' : chosenScope;
  return submitWrite(
    scope === 'single' ? api.endpoints.updateEvent : api.endpoints.updateFollowingEvents,
    { orgId: event.orgId, eventId: event.id, body },
    buildWriteOptions('update', event, {
      ...changes,
      ...((hasNewTime || roomId !== previous.roomId) && { isUnconfirmed: true }),
      ...(hasNewRecurrence && { replacedEvent: previous }),
      snapshot: { ...previous, ...changes },
      scope,
    }),
  );
}

export function deleteEvent(event: PendingEvent, scope: EventScope): AppThunk<Promise<unknown>> {
  const refusedCreation = findRefusedCreation(event);
  const deletesAll = !event.recurrence || (scope === 'following' && event.occurrenceIndex === 0);
  if (refusedCreation && deletesAll) return discardCreation(refusedCreation);

  return submitWrite(
    scope === 'single' ? api.endpoints.deleteEvent : api.endpoints.deleteFollowingEvents,
    { orgId: event.orgId, eventId: event.id },
    buildWriteOptions('delete', event, { snapshot: omitPendingState(event), scope }),
  );
}

export function respondToEvent(
  event: PendingEvent,
  scope: EventScope,
  { user, response }: { user: UserSummary; response: InvitationResponse },
): QueuedWrite {
  const changes = {
    ownResponse: response,
    attendees: event.attendees.map((attendee) =>
      attendee.user.id === user.id ? { ...attendee, response } : attendee,
    ),
  };
  return submitWrite(
    scope === 'single' ? api.endpoints.respondToEvent : api.endpoints.respondToFollowingEvents,
    { orgId: event.orgId, eventId: event.id, body: { response } },
    buildWriteOptions('update', event, {
      ...changes,
      snapshot: { ...omitPendingState(event), ...changes },
      scope,
    }),
  );
}
