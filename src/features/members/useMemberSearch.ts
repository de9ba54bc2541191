import { useDebouncedValue } from '@/src/hooks/useDebouncedValue';
import { usePagedQuery, type ListQuery } from '@/src/hooks/usePagedQuery';
import { api, type Member } from '@/src/services/api/generated';
import { containsSearchText } from '@/src/utils/text';
import { useCurrentOrg } from '../orgs/currentOrg';

/** Filters the loaded members until the server's result arrives, so it works offline too. */
export function useMemberSearch(
  typedText: string,
  departmentId?: string,
): ListQuery<Member> & { memberCount?: number } {
  const { id: orgId } = useCurrentOrg();
  const searchText = useDebouncedValue(typedText.trim());
  const isSearching = searchText !== '' && searchText === typedText.trim();
  const allMembers = usePagedQuery(api.endpoints.listMembers, { orgId, departmentId });
  const matches = usePagedQuery(
    api.endpoints.listMembers,
    { orgId, departmentId, searchText },
    { skip: !isSearching },
  );
  const memberCount = allMembers.firstPage?.totalCount;

  if (typedText.trim() === '') return { ...allMembers, memberCount };
  if (isSearching && matches.data) return { ...matches, memberCount };

  const loadedMatches = allMembers.data?.filter((member) =>
    containsSearchText(member.displayName, typedText),
  );
  const isAwaitingMatches =
    loadedMatches?.length === 0 && allMembers.fetchNextPage && !matches.error;
  return {
    ...allMembers,
    data: isAwaitingMatches ? undefined : loadedMatches,
    fetchNextPage: undefined,
    memberCount,
  };
}
