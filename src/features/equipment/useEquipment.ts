import { useCallback } from 'react';
import { usePagedQuery, type ListQuery, type QueryState } from '@/src/hooks/usePagedQuery';
import {
  api,
  useGetEquipmentItemQuery,
  type EquipmentItem,
  type ListEquipmentItemsApiArg,
} from '@/src/services/api/generated';
import { useCurrentOrg } from '../orgs/currentOrg';
import type { PendingRecord } from '../outbox/pendingChanges';
import { usePendingList, usePendingRecord } from '../outbox/usePendingChanges';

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

export function useEquipmentItem(itemId: string): QueryState<PendingRecord<EquipmentItem>> {
  const { id: orgId } = useCurrentOrg();
  return usePendingRecord('equipment', itemId, useGetEquipmentItemQuery({ orgId, itemId }));
}
