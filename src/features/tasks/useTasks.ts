import { useCallback, useMemo } from 'react';
import { usePagedQuery, type ListQuery, type QueryState } from '@/src/hooks/usePagedQuery';
import { api, useGetTaskQuery, type Task } from '@/src/services/api/generated';
import { useCurrentOrg } from '../orgs/currentOrg';
import type { PendingRecord } from '../outbox/pendingChanges';
import {
  useIsCreateUnsent,
  useOutboxEntries,
  usePendingList,
  usePendingRecord,
} from '../outbox/usePendingChanges';
import { useCurrentUser } from '../profile/profile';
import { arrangeTasks, type TaskFilter } from './taskRules';

export function useTaskList({ scope, progress }: TaskFilter): ListQuery<PendingRecord<Task>> {
  const { id: orgId } = useCurrentOrg();
  const { id: userId } = useCurrentUser();
  const entries = useOutboxEntries('tasks');
  const query = usePagedQuery(api.endpoints.listTasks, { orgId, scope, progress });
  // An unsent change can move a task here from the list with the opposite `progress`.
  const { data: oppositeTasks } = usePagedQuery(api.endpoints.listTasks, {
    orgId,
    scope,
    progress: progress === 'open' ? 'finished' : 'open',
  });

  const data = useMemo(() => {
    const changedIds = new Set(entries.map((entry) => entry.change.recordId));
    const changedTasks = oppositeTasks?.filter(({ id }) => changedIds.has(id)) ?? [];
    return query.data && [...changedTasks, ...query.data];
  }, [query.data, oppositeTasks, entries]);
  const arrangeItems = useCallback(
    (tasks: PendingRecord<Task>[]) => arrangeTasks(tasks, { scope, progress }, userId),
    [scope, progress, userId],
  );
  return usePendingList('tasks', { ...query, data }, arrangeItems);
}

/** `listedTask` is shown until the response arrives, so any listed task opens offline. */
export function useTask(taskId: string, listedTask?: Task): QueryState<PendingRecord<Task>> {
  const { id: orgId } = useCurrentOrg();
  const isUnsent = useIsCreateUnsent('tasks', taskId);
  const {
    data = listedTask,
    error,
    refetch,
  } = useGetTaskQuery({ orgId, taskId }, { skip: isUnsent });
  return usePendingRecord('tasks', taskId, {
    data,
    error,
    refetch: () => (isUnsent ? Promise.resolve() : refetch()),
  });
}
