import { useEffect, useEffectEvent, useMemo } from 'react';
import { usePagedQuery, type ListQuery } from '@/src/hooks/usePagedQuery';
import { api, type Customer } from '@/src/services/api/generated';
import { useAppSelector } from '@/src/store/hooks';
import { selectIsOffline } from '../connection/connectionSlice';
import { useCurrentOrg } from '../orgs/currentOrg';
import type { PendingRecord } from '../outbox/pendingChanges';
import { useOutboxEntries, usePendingList } from '../outbox/usePendingChanges';
import { createFilterPredicate, mergeById, sortByName, type CustomerFilter } from './customerRules';
import { useBookPages } from './useCustomers';

/** This many customers are loaded without scrolling, so that they are cached for offline search. */
const PRELOAD_COUNT = 1000;

interface CustomerList extends ListQuery<PendingRecord<Customer>> {
  /** The server could not filter, and the phone holds only a part of the book. */
  isIncomplete: boolean;
}

function usePreloadedPages(
  { data = [], error, fetchNextPage }: ListQuery<Customer>,
  itemCount: number,
): void {
  const needsNextPage = data.length < itemCount;
  const hasError = error !== undefined;
  const fetchCachedPage = useEffectEvent(() => fetchNextPage?.());

  useEffect(() => {
    if (needsNextPage && !hasError) fetchNextPage?.();
  }, [needsNextPage, hasError, fetchNextPage]);

  // One attempt follows a failure, since the response cache may hold the next page.
  useEffect(() => {
    if (needsNextPage && hasError) fetchCachedPage();
  }, [needsNextPage, hasError]);
}

/** Filters the cached customers until the server's result arrives, so it works offline too. */
export function useCustomerList(filter: CustomerFilter): CustomerList {
  const { id: orgId, regionCode } = useCurrentOrg();
  const isOffline = useAppSelector(selectIsOffline);
  const hasPendingChanges = useOutboxEntries('customers').length > 0;
  const isFiltered = Object.values(filter).some(Boolean);

  const book = useBookPages();
  const matches = usePagedQuery(
    api.endpoints.listCustomers,
    { orgId, ...filter },
    { skip: !isFiltered },
  );
  usePreloadedPages(book, isOffline && matches.error ? Infinity : PRELOAD_COUNT);

  const hasServerResult = matches.data !== undefined && !matches.error;
  const cachedCustomers = useMemo(
    () => book.data && mergeById(book.data, matches.data),
    [book.data, matches.data],
  );
  const list = usePendingList(
    'customers',
    hasServerResult ? matches : { ...book, data: cachedCustomers },
    hasPendingChanges ? sortByName : undefined,
  );
  if (!isFiltered) return { ...list, isIncomplete: false };

  const matchesFilter = createFilterPredicate(filter, regionCode);
  if (hasServerResult) {
    const data = list.data?.filter((customer) => !customer.outboxEntry || matchesFilter(customer));
    return { ...list, data, isIncomplete: false };
  }

  const cachedMatches = list.data?.filter(matchesFilter);
  const hasUnloadedPages = book.fetchNextPage !== undefined;
  const isAwaitingServer = !isOffline && !matches.error;
  const isLoading = hasUnloadedPages && isAwaitingServer && cachedMatches?.length === 0;
  return {
    ...list,
    data: isLoading ? undefined : cachedMatches,
    fetchNextPage: undefined,
    isIncomplete: hasUnloadedPages && !isAwaitingServer,
  };
}
