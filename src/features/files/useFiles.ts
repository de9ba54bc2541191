import { useMemo } from 'react';
import { usePagedQuery, type ListQuery, type QueryState } from '@/src/hooks/usePagedQuery';
import {
  api,
  useGetFileItemQuery,
  type FileMatch,
  type PathSegment,
  type TrashedFileItem,
} from '@/src/services/api/generated';
import { useCurrentOrg } from '../orgs/currentOrg';
import type { PendingRecord } from '../outbox/pendingChanges';
import { useOutboxEntries, usePendingRecord } from '../outbox/usePendingChanges';
import { sortFileItems, type LocalFileDetail, type LocalFileItem, type SortKey } from './fileRules';
import {
  applyDirectoryChanges,
  applyTrashChanges,
  applyUnsentText,
  FILE_RESOURCE,
  hasEndpoint,
} from './pendingFiles';

/** `match` is set on a search result. */
export type ListedFileItem = LocalFileItem & { match?: FileMatch };

/** A list that could not load still shows what was added to it offline. */
function replaceItems<Item>(query: ListQuery<unknown>, items: Item[]): ListQuery<Item> {
  const hasResult = query.data !== undefined || (query.error !== undefined && items.length > 0);
  return { ...query, data: hasResult ? items : undefined };
}

/** Lists the last segment of `knownPath`. The returned `path` has the server's current names. */
export function useDirectory(
  knownPath: PathSegment[],
  sortBy: SortKey,
): { query: ListQuery<ListedFileItem>; path: PathSegment[] } {
  const { id: orgId } = useCurrentOrg();
  const parentId = knownPath.at(-1)?.id;
  const entries = useOutboxEntries(FILE_RESOURCE);
  const query = usePagedQuery(api.endpoints.listFileItems, { orgId, parentId, sortBy });
  const { data: storedItems, firstPage, refetch } = query;

  const items = useMemo(() => {
    if (entries.length === 0) return storedItems ?? [];
    const pendingItems = applyDirectoryChanges(storedItems ?? [], entries, parentId ?? null);
    return sortFileItems(pendingItems, sortBy);
  }, [storedItems, entries, parentId, sortBy]);

  const isUnsent = entries.some(
    (entry) => entry.change.recordId === parentId && hasEndpoint(entry, 'createFileItem'),
  );
  return {
    query: isUnsent ? { data: items, refetch } : replaceItems(query, items),
    path: firstPage?.path ?? knownPath,
  };
}

export function useFileSearch(searchText: string | undefined): ListQuery<ListedFileItem> {
  const { id: orgId } = useCurrentOrg();
  const options = { skip: searchText === undefined, keepsPreviousData: true };
  return usePagedQuery(api.endpoints.listFileItems, { orgId, searchText }, options);
}

/** The file with its unsent changes, text included. */
export function useFileItem(fileItemId: string): QueryState<LocalFileDetail> {
  const entries = useOutboxEntries(FILE_RESOURCE);
  const storedQuery = useGetFileItemQuery({ orgId: useCurrentOrg().id, fileItemId });
  const query = usePendingRecord(FILE_RESOURCE, fileItemId, storedQuery);
  return { ...query, data: query.data && applyUnsentText(query.data, entries) };
}

export function useTrashedItems(): ListQuery<PendingRecord<TrashedFileItem>> {
  const entries = useOutboxEntries(FILE_RESOURCE);
  const query = usePagedQuery(api.endpoints.listTrashedFileItems, { orgId: useCurrentOrg().id });
  return replaceItems(query, applyTrashChanges(query.data ?? [], entries));
}
