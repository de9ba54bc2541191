import { api, useListBusyMembersQuery, type UserSummary } from '@/src/services/api/generated';
import { useCurrentOrg } from '../orgs/currentOrg';
import { getLocalRange, toRangeArgs } from './eventTime';
import type { EventValues } from './eventValues';

api.enhanceEndpoints({
  endpoints: { listBusyMembers: { extraOptions: { isCacheDisabled: true } } },
});

/** The attendees who have another event at the form's time. Empty while that is unknown. */
export function useBusyAttendees(values: EventValues, excludedEventId?: string): UserSummary[] {
  const { id: orgId } = useCurrentOrg();
  const range = getLocalRange(values);
  const userIds = values.attendees.map(({ id }) => id).join(',');
  const { currentData } = useListBusyMembersQuery(
    { orgId, userIds, excludedEventId, ...toRangeArgs(range) },
    { skip: userIds === '' || range.endAt <= range.startAt, refetchOnMountOrArgChange: true },
  );
  return values.attendees.filter(({ id }) => currentData?.userIds.includes(id));
}
