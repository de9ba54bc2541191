import { useCalendars } from 'expo-localization';
import { api, useListBusyMembersQuery, type UserSummary } from '@/src/services/api/generated';
import { useCurrentOrg } from '../orgs/currentOrg';
import { getLocalRange, toRangeArgs } from './eventTime';
import { findTimeError, type EventValues } from './eventValues';

api.enhanceEndpoints({
  endpoints: { listBusyMembers: { extraOptions: { isCacheDisabled: true } } },
});

interface BusyAttendees {
  /** Empty while that is unknown. */
  attendees: UserSummary[];
  /** For a series, the date of the first occurrence during which one of them is busy. */
  firstSeriesDate: string | null;
}

/** Finds the attendees who have another event during any occurrence that `values` describe. */
export function useBusyAttendees(values: EventValues, excludedEventId?: string): BusyAttendees {
  const { id: orgId } = useCurrentOrg();
  const timeZone = useCalendars()[0].timeZone ?? undefined;
  const userIds = values.attendees.map(({ id }) => id).join(',');
  const { frequency, until } = values.recurrence;
  const { currentData } = useListBusyMembersQuery(
    {
      orgId,
      userIds,
      excludedEventId,
      timeZone,
      ...toRangeArgs(getLocalRange(values)),
      ...(frequency && { frequency, until }),
    },
    { skip: userIds === '' || Boolean(findTimeError(values)), refetchOnMountOrArgChange: true },
  );

  return {
    attendees: values.attendees.filter(({ id }) => currentData?.userIds.includes(id)),
    firstSeriesDate: frequency && currentData ? currentData.firstDate : null,
  };
}
