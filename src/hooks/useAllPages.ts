import { useEffect } from 'react';
import { MAX_PAGE_SIZE } from '@/src/constants/limits';
import type { Endpoint } from '@/src/services/api/endpoints';
import type { Page } from '@/src/services/api/pagedApi';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

/** Fetches every page of a list that is only meaningful as a whole, such as a tree or a board. */
export function useAllPages<Args extends { cursor?: string; limit?: number }, Result extends Page>(
  endpoint: Endpoint<Args, Result>,
  args: NoInfer<Args>,
): PagedQuery<Result> {
  const { fetchNextPage, ...query } = usePagedQuery(endpoint, { ...args, limit: MAX_PAGE_SIZE });
  const { error } = query;

  useEffect(() => {
    if (!error) fetchNextPage?.();
  }, [error, fetchNextPage]);
  return query;
}
