import { MAX_PAGE_SIZE } from '@/src/constants/limits';
import { useAllPages } from '@/src/hooks/useAllPages';
import { usePagedQuery, type ListQuery, type QueryState } from '@/src/hooks/usePagedQuery';
import {
  api,
  useGetCustomerBookQuery,
  useGetCustomerQuery,
  type Customer,
  type CustomerBook,
} from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';
import { mergeTags } from '@/src/utils/tags';
import { refreshTags } from '../connection/invalidation';
import { useCurrentOrg } from '../orgs/currentOrg';
import type { PendingRecord } from '../outbox/pendingChanges';
import { useIsCreateUnsent, usePendingList, usePendingRecord } from '../outbox/usePendingChanges';

export function useCustomerBook(): CustomerBook | undefined {
  return useGetCustomerBookQuery({ orgId: useCurrentOrg().id }).currentData;
}

/** The unfiltered list, without unsent changes. */
export function useBookPages(): ListQuery<Customer> {
  const { id: orgId } = useCurrentOrg();
  return usePagedQuery(api.endpoints.listCustomers, { orgId, limit: MAX_PAGE_SIZE });
}

export function useLoadedCustomers(): PendingRecord<Customer>[] {
  return usePendingList('customers', useBookPages()).data ?? [];
}

/** The book's tags in alphabetical order, including those of unsent changes. */
export function useCustomerTags(): string[] {
  const { id: orgId } = useCurrentOrg();
  const storedTags = useAllPages(api.endpoints.listCustomerTags, { orgId }).data ?? [];
  return mergeTags(storedTags, useLoadedCustomers());
}

/** `listedCustomer` is shown until the response arrives, so a search result opens offline too. */
export function useCustomer(
  customerId: string,
  listedCustomer?: Customer,
): QueryState<PendingRecord<Customer>> {
  const dispatch = useAppDispatch();
  const { id: orgId } = useCurrentOrg();
  const isUnsent = useIsCreateUnsent('customers', customerId);
  const { currentData, error } = useGetCustomerQuery({ orgId, customerId }, { skip: isUnsent });
  // The list is fetched on every visit, so its cached copy is never older than the record's own.
  const bookCustomer = useBookPages().data?.find(({ id }) => id === customerId);

  return usePendingRecord('customers', customerId, {
    data: isUnsent ? undefined : (bookCustomer ?? currentData ?? listedCustomer),
    error,
    refetch: () => dispatch(refreshTags(['customers'])),
  });
}
