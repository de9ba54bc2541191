import { useMemo } from 'react';
import { useAllPages } from '@/src/hooks/useAllPages';
import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import type { QueryState } from '@/src/hooks/usePagedQuery';
import {
  api,
  useGetEventQuery,
  useListEventsQuery,
  type CalendarEvent,
} from '@/src/services/api/generated';
import { addDays, listWeekDates, toIsoDate } from '@/src/utils/dates';
import { useCurrentOrg } from '../orgs/currentOrg';
import { useOutboxEntries } from '../outbox/usePendingChanges';
import { isDayLong, listEventsInRange } from './calendarLayout';
import { getDateRange, getLocalRange, MINUTE_MS, toRangeArgs, type TimeRange } from './eventTime';
import { applyEventWrites, isEventUnsent, type PendingEvent } from './pendingEvents';

const MAX_TIMESTAMP = '9999-12-31T00:00:00.000Z';

interface WeekEvents extends Omit<QueryState<unknown>, 'data'> {
  /** Until the week has loaded, only what the outbox holds. */
  events: PendingEvent[];
  isLoaded: boolean;
}

function getWeekRange(date: string): TimeRange {
  const [monday = date] = listWeekDates(date);
  return getDateRange(monday, addDays(monday, 6));
}

/** Every view loads whole weeks, so a week that was opened once can be read offline in each of them. */
function useWeekQuery(date: string): QueryState<CalendarEvent[]> {
  const { id: orgId } = useCurrentOrg();
  return useAllPages(api.endpoints.listEvents, { orgId, ...toRangeArgs(getWeekRange(date)) });
}

export function useWeekEvents(date: string): WeekEvents {
  const entries = useOutboxEntries('events');
  const { data, error, refetch } = useWeekQuery(date);
  const events = useMemo(
    () => listEventsInRange(applyEventWrites(data ?? [], entries), getWeekRange(date)),
    [data, entries, date],
  );
  return { events, error, refetch, isLoaded: data !== undefined };
}

/** The running or next event that is not declined. A running trip yields to any other event. */
export function useNextEvent(): PendingEvent | undefined {
  const { id: orgId } = useCurrentOrg();
  const now = new Date(useCurrentTime(MINUTE_MS)).toISOString();
  const entries = useOutboxEntries('events');
  const { data: weekEvents } = useWeekQuery(toIsoDate(now));
  const { to: weekEnd } = toRangeArgs(getWeekRange(toIsoDate(now)));
  const { currentData: laterPage } = useListEventsQuery({ orgId, from: weekEnd });

  return useMemo(() => {
    const events = applyEventWrites([...(weekEvents ?? []), ...(laterPage?.items ?? [])], entries);
    const candidates = listEventsInRange(events, { startAt: now, endAt: MAX_TIMESTAMP }).filter(
      (event) => event.ownResponse !== 'declined',
    );
    return (
      candidates.find((event) => !isDayLong(event) || getLocalRange(event).startAt > now) ??
      candidates[0]
    );
  }, [weekEvents, laterPage, entries, now]);
}

/** `listedEvent` is shown until the response arrives, so any listed event opens offline. */
export function useEvent(eventId: string, listedEvent?: CalendarEvent): QueryState<PendingEvent> {
  const { id: orgId } = useCurrentOrg();
  const entries = useOutboxEntries('events');
  const isUnsent = useMemo(() => isEventUnsent(eventId, entries), [eventId, entries]);
  const {
    data: event = listedEvent,
    error,
    refetch,
  } = useGetEventQuery({ orgId, eventId }, { skip: isUnsent });

  const data = useMemo(
    () => applyEventWrites(event ? [event] : [], entries).find(({ id }) => id === eventId),
    [event, entries, eventId],
  );
  return { data, error, refetch: () => (isUnsent ? Promise.resolve() : refetch()) };
}
