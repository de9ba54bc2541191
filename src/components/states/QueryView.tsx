import type { ReactNode } from 'react';
import type { QueryState } from '@/src/hooks/usePagedQuery';
import { ErrorState, isAccessError } from './ErrorState';
import { DetailSkeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's loading, error, offline, denied and deleted states, or else its data. */
export function QueryView<Data>({
  query,
  skeleton = <DetailSkeleton />,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { data, error, refetch } = query;
  if (data !== undefined && !isAccessError(error)) return children(data);
  return error ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
}
