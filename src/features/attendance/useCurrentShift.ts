import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import type { QueryState } from '@/src/hooks/usePagedQuery';
import {
  useGetCheckInStatusQuery,
  type CheckIn,
  type CheckInKind,
  type UpcomingShift,
} from '@/src/services/api/generated';
import { useCurrentOrg } from '../orgs/currentOrg';
import { applyPendingChanges, type PendingRecord } from '../outbox/pendingChanges';
import { useOutboxEntries } from '../outbox/usePendingChanges';
import { CHECK_IN_RESOURCE } from './checkInWrites';
import { useOrgClock } from './useOrgClock';

export interface CurrentShift extends UpcomingShift {
  checkIns: Partial<Record<CheckInKind, PendingRecord<CheckIn>>>;
  nextKind: CheckInKind;
  /** The server's time. */
  nowMs: number;
}

/** The user's shift at this time, updated every `intervalMs`. `data` is null when they have no rule. */
export function useCurrentShift(intervalMs: number): QueryState<CurrentShift | null> {
  const {
    currentData: status,
    error,
    refetch,
  } = useGetCheckInStatusQuery({ orgId: useCurrentOrg().id });
  const entries = useOutboxEntries(CHECK_IN_RESOURCE);
  const nowMs = useCurrentTime(intervalMs) + useOrgClock().offsetMs;
  if (status?.shifts.length === 0) return { data: null, error, refetch };

  // A cached status may be so old that all of its shifts have closed.
  const shift = status?.shifts.find(({ closesAt }) => Date.parse(closesAt) > nowMs);
  if (!status || !shift) return { error, refetch };

  const checkIns: CurrentShift['checkIns'] = {};
  for (const checkIn of applyPendingChanges(status.checkIns, entries, CHECK_IN_RESOURCE)) {
    const isLatest = checkIn.at >= (checkIns[checkIn.kind]?.at ?? '');
    if (checkIn.workDate === shift.date && isLatest) checkIns[checkIn.kind] = checkIn;
  }
  const nextKind = checkIns.in || checkIns.out ? 'out' : 'in';
  return { data: { ...shift, checkIns, nextKind, nowMs }, error, refetch };
}
