import { MAX_PAGE_SIZE } from '@/src/constants/limits';
import { useListOwnInvitationsQuery, type OwnInvitation } from '@/src/services/api/generated';

/** Empty until the list has loaded. */
export function useOwnInvitations(): OwnInvitation[] {
  return useListOwnInvitationsQuery({ limit: MAX_PAGE_SIZE }).data?.items ?? [];
}
