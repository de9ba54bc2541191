import { api, useGetOrgClockQuery } from '@/src/services/api/generated';
import { toIsoDate } from '@/src/utils/dates';
import { useCurrentOrg } from '../orgs/currentOrg';

api.enhanceEndpoints({ endpoints: { getOrgClock: { extraOptions: { isCacheDisabled: true } } } });

interface OrgClock {
  /** The server's time minus the phone's. */
  offsetMs: number;
  /** The date in the org's time zone. */
  today: string;
}

/** Falls back on the phone's clock until the server has answered. */
export function useOrgClock(): OrgClock {
  const { currentData: clock, fulfilledTimeStamp } = useGetOrgClockQuery({
    orgId: useCurrentOrg().id,
  });
  if (!clock || !fulfilledTimeStamp) return { offsetMs: 0, today: toIsoDate() };
  return { offsetMs: Date.parse(clock.now) - fulfilledTimeStamp, today: clock.today };
}
