import { useCallback } from 'react';
import { usePagedQuery, type ListQuery } from '@/src/hooks/usePagedQuery';
import { api, type Task, type TaskComment, type UserSummary } from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { generateId } from '@/src/utils/ids';
import type { PendingRecord } from '../outbox/pendingChanges';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';
import { useIsCreateUnsent, usePendingList } from '../outbox/usePendingChanges';
import { toUserSummary } from '../profile/profile';

const RESOURCE = 'task-comments';
const NO_COMMENTS: TaskComment[] = [];

/** The loaded comments, oldest first. The next page holds earlier ones. */
export function useTaskComments({
  id: taskId,
  orgId,
}: Task): ListQuery<PendingRecord<TaskComment>> {
  const isTaskUnsent = useIsCreateUnsent('tasks', taskId);
  const query = usePagedQuery(
    api.endpoints.listTaskComments,
    { orgId, taskId },
    { skip: isTaskUnsent },
  );
  const arrangeComments = useCallback(
    (comments: PendingRecord<TaskComment>[]) =>
      comments
        .filter((comment) => comment.taskId === taskId)
        .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt)),
    [taskId],
  );
  return usePendingList(
    RESOURCE,
    isTaskUnsent ? { ...query, data: NO_COMMENTS } : query,
    arrangeComments,
  );
}

export function addTaskComment(
  { id: taskId, orgId }: Task,
  author: UserSummary,
  text: string,
): AppThunk<Promise<WriteOutcome>> {
  const id = generateId();
  const comment: TaskComment = {
    id,
    taskId,
    text,
    authorId: author.id,
    author: toUserSummary(author),
    createdAt: new Date().toISOString(),
    canEdit: true,
  };
  return submitWrite(
    api.endpoints.createTaskComment,
    { orgId, taskId, body: { id, text } },
    {
      orderingKey: taskId,
      summary: { titleKey: 'affairs.comment', text },
      change: { resource: RESOURCE, recordId: id, type: 'create', fields: comment },
    },
  );
}

export function editTaskComment(
  orgId: string,
  { id, taskId }: TaskComment,
  text: string,
): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.updateTaskComment,
    { orgId, taskId, commentId: id, body: { text } },
    {
      orderingKey: taskId,
      summary: { titleKey: 'tasks.comments.edit', text },
      change: { resource: RESOURCE, recordId: id, type: 'update', fields: { text } },
    },
  );
}

export function deleteTaskComment(
  orgId: string,
  { id, taskId, text }: TaskComment,
): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.deleteTaskComment,
    { orgId, taskId, commentId: id },
    {
      orderingKey: taskId,
      summary: { titleKey: 'tasks.comments.delete', text },
      change: { resource: RESOURCE, recordId: id, type: 'delete' },
    },
  );
}
