import { useCallback } from 'react';
import { usePagedQuery, type ListQuery, type QueryState } from '@/src/hooks/usePagedQuery';
import {
  api,
  useGetEquipmentItemQuery,
  type EquipmentEvent,
  type EquipmentItem,
  type ListEquipmentItemsApiArg,
} from '@/src/services/api/generated';
import { useCurrentOrg } from '../orgs/currentOrg';
import type { PendingRecord } from '../outbox/pendingChanges';
import { useIsCreateUnsent, usePendingList, usePendingRecord } from '../outbox/usePendingChanges';

type EquipmentFilter = Pick<ListEquipmentItemsApiArg, 'status' | 'holderId' | 'searchText'>;

export function useEquipmentItems(
  filter: EquipmentFilter,
): ListQuery<PendingRecord<EquipmentItem>> & { totalCount?: number } {
  const { id: orgId } = useCurrentOrg();
  const { status, holderId } = filter;
  const query = usePagedQuery(
    api.endpoints.listEquipmentItems,
    { orgId, ...filter },
    { keepsPreviousData: true },
  );
  const applyFilter = useCallback(
    (items: EquipmentItem[]) =>
      items.filter(
        (item) => (!status || item.status === status) && (!holderId || item.holderId === holderId),
      ),
    [status, holderId],
  );
  return {
    ...usePendingList('equipment', query, applyFilter),
    totalCount: query.firstPage?.totalCount,
  };
}

/** `listedItem` is shown until the response arrives, so any listed item opens offline. */
export function useEquipmentItem(
  itemId: string,
  listedItem?: EquipmentItem,
): QueryState<PendingRecord<EquipmentItem>> {
  const { id: orgId } = useCurrentOrg();
  const isUnsent = useIsCreateUnsent('equipment', itemId);
  const query = useGetEquipmentItemQuery({ orgId, itemId }, { skip: isUnsent });
  return usePendingRecord('equipment', itemId, { ...query, data: query.data ?? listedItem });
}

export function useEquipmentEvents(itemId: string): ListQuery<EquipmentEvent> {
  const { id: orgId } = useCurrentOrg();
  const isUnsent = useIsCreateUnsent('equipment', itemId);
  const query = usePagedQuery(
    api.endpoints.listEquipmentEvents,
    { orgId, itemId },
    { skip: isUnsent },
  );
  return isUnsent ? { data: [], refetch: () => Promise.resolve() } : query;
}
