import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { ListQuery, QueryState } from '@/src/hooks/usePagedQuery';
import { useAppSelector } from '@/src/store/hooks';
import { useCurrentOrg } from '../orgs/currentOrg';
import { selectOutboxEntries } from './outboxSlice';
import { applyPendingChanges, type PendingRecord } from './pendingChanges';
import type { OutboxEntry } from './types';

/** The outbox entries of `resource` that belong to the current org or to no org. */
export function useOutboxEntries(resource: string): OutboxEntry[] {
  const { id: orgId } = useCurrentOrg();
  return useAppSelector(
    (state) =>
      selectOutboxEntries(state).filter(
        (entry) => entry.change.resource === resource && (entry.orgId ?? orgId) === orgId,
      ),
    shallowEqual,
  );
}

/** True while the record exists only in the outbox, so that requesting it would return 404. */
export function useIsCreateUnsent(resource: string, recordId: string): boolean {
  return useOutboxEntries(resource).some(
    ({ change, status }) =>
      change.recordId === recordId && change.type === 'create' && status !== 'sent',
  );
}

/** Overlays unsent changes on a list. `arrangeItems` filters and sorts it; keep its identity stable. */
export function usePendingList<Item extends { id: string }>(
  resource: string,
  query: ListQuery<Item>,
  arrangeItems?: (items: PendingRecord<Item>[]) => PendingRecord<Item>[],
): ListQuery<PendingRecord<Item>> {
  const entries = useOutboxEntries(resource);
  const { data: items, error } = query;

  const data = useMemo(() => {
    const pendingItems = [...applyPendingChanges(items ?? [], entries, resource)];
    const arrangedItems = arrangeItems ? arrangeItems(pendingItems) : pendingItems;
    // A list that could not load still shows what was created offline.
    return items || (error && arrangedItems.length > 0) ? arrangedItems : undefined;
  }, [items, error, entries, resource, arrangeItems]);
  return { ...query, data };
}

/** Overlays unsent changes on one record, which may exist only in the outbox. */
export function usePendingRecord<Item extends { id: string }>(
  resource: string,
  recordId: string,
  query: QueryState<Item>,
): QueryState<PendingRecord<Item>> {
  const entries = useOutboxEntries(resource);
  const { data: record, error, refetch } = query;

  const data = useMemo(
    () =>
      applyPendingChanges(record ? [record] : [], entries, resource).find(
        ({ id }) => id === recordId,
      ),
    [record, entries, resource, recordId],
  );
  const isUnsentCreate = !record && data !== undefined;
  return { data, error: isUnsentCreate ? undefined : error, refetch };
}
