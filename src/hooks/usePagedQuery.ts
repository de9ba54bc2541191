import { useMemo } from 'react';
import { getEndpointOptions, type Endpoint } from '@/src/services/api/endpoints';
import { useListPagesInfiniteQuery, type Page } from '@/src/services/api/pagedApi';

/** The part of an RTK Query result that `QueryView` needs. */
export interface QueryState<Data> {
  data?: Data;
  error?: unknown;
  refetch: () => PromiseLike<unknown>;
}

export interface ListQuery<Item> extends QueryState<Item[]> {
  /** Absent when there is no further page. */
  fetchNextPage?: () => void;
}

export interface PagedQuery<Result extends Page> extends ListQuery<Result['items'][number]> {
  /** Holds what a list returns beside its items, such as `totalCount`. */
  firstPage?: Result;
}

interface PagedQueryOptions {
  skip?: boolean;
  /** Shows the previous items instead of a skeleton while `args` change, as during a search. */
  keepsPreviousData?: boolean;
}

/** Reads any generated `{ items, nextCursor }` endpoint page by page. */
export function usePagedQuery<Args extends { cursor?: string }, Result extends Page>(
  endpoint: Endpoint<Args, Result>,
  args: NoInfer<Args>,
  { skip, keepsPreviousData }: PagedQueryOptions = {},
): PagedQuery<Result> {
  const query = useListPagesInfiniteQuery(
    { endpointName: endpoint.name, args },
    { skip, refetchOnMountOrArgChange: getEndpointOptions(endpoint.name)?.isCacheDisabled },
  );
  const data = keepsPreviousData && !query.error ? query.data : query.currentData;
  // One infinite endpoint serves every list, so the page type comes from `endpoint`.
  const pages = data?.pages as Result[] | undefined;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);

  function fetchNextPage(): void {
    if (!query.isFetching) void query.fetchNextPage();
  }

  return {
    data: items,
    firstPage: pages?.[0],
    error: query.error,
    refetch: query.refetch,
    fetchNextPage: query.hasNextPage ? fetchNextPage : undefined,
  };
}
