import { useAllPages } from '@/src/hooks/useAllPages';
import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import type { QueryState } from '@/src/hooks/usePagedQuery';
import { api, type Room } from '@/src/services/api/generated';
import { listEventsInRange } from '../events/calendarLayout';
import {
  getDateRange,
  MINUTE_MS,
  toRangeArgs,
  type EventTime,
  type TimeRange,
} from '../events/eventTime';
import type { PendingEvent } from '../events/pendingEvents';
import { useWeekEvents } from '../events/useEvents';
import { useCurrentOrg } from '../orgs/currentOrg';
import { getBookableRange, listFreeSlots } from './freeSlots';

export interface BusyTime extends EventTime {
  /** Absent for someone else's booking. */
  event?: PendingEvent;
}

export interface RoomAvailability extends Room {
  busyTimes: BusyTime[];
  freeSlots: TimeRange[];
}

export function useRooms(): QueryState<Room[]> {
  return useAllPages(api.endpoints.listRooms, { orgId: useCurrentOrg().id });
}

/** `editedEventId` is an event whose own booking does not count. */
export function useRoomAvailability(
  date: string,
  editedEventId?: string,
): QueryState<RoomAvailability[]> {
  const { id: orgId } = useCurrentOrg();
  const nowMs = useCurrentTime(MINUTE_MS);
  const dayRange = getDateRange(date);
  const { events } = useWeekEvents(date);
  const roomQuery = useRooms();
  const bookingQuery = useAllPages(api.endpoints.listRoomBookings, {
    orgId,
    ...toRangeArgs(dayRange),
  });

  const confirmedBookings = (bookingQuery.data ?? [])
    .map((booking) => ({
      ...booking,
      allDay: null,
      event: events.find(({ id }) => id === booking.eventId),
    }))
    .filter(({ event }) => !event?.isUnconfirmed || event.outboxEntry?.status === 'failed');
  const unsentBookings = events
    .filter((event) => event.isUnconfirmed && event.outboxEntry?.status !== 'failed')
    .map((event) => ({ ...event, event, eventId: event.id }));
  const bookings = listEventsInRange([...confirmedBookings, ...unsentBookings], dayRange).filter(
    ({ eventId }) => eventId !== editedEventId,
  );

  const rooms = roomQuery.data?.map((room) => {
    const busyTimes = bookings.filter(({ roomId }) => roomId === room.id);
    return {
      ...room,
      busyTimes,
      freeSlots: listFreeSlots(busyTimes, getBookableRange(date, nowMs)),
    };
  });
  return {
    data: bookingQuery.data && rooms,
    error: roomQuery.error ?? bookingQuery.error,
    refetch: () => Promise.all([roomQuery.refetch(), bookingQuery.refetch()]),
  };
}
