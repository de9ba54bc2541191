import { shallowEqual } from 'react-redux';
import {
  api,
  type Task,
  type TaskStatus,
  type UpdateTaskApiArg,
  type UserSummary,
} from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { pickChangedFields } from '@/src/utils/changedFields';
import { generateId } from '@/src/utils/ids';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';
import { toUserSummary } from '../profile/profile';
import { findCompletionTime, predictTaskProgress } from './taskRules';

export interface TaskValues extends Pick<
  Task,
  'title' | 'description' | 'dueAt' | 'completionMode' | 'attachments'
> {
  assignees: UserSummary[];
}

export function createTask(
  orgId: string,
  creator: UserSummary,
  { assignees, ...content }: TaskValues,
): AppThunk<Promise<WriteOutcome>> {
  const body = { ...content, id: generateId(), assigneeIds: assignees.map(({ id }) => id) };
  const task: Task = {
    ...body,
    orgId,
    creatorId: creator.id,
    creator: toUserSummary(creator),
    assignees: assignees.map((user) => ({ user, completedAt: null })),
    status: 'open',
    closedAt: null,
    closedBy: null,
    createdAt: new Date().toISOString(),
    canEdit: true,
  };
  return submitWrite(
    api.endpoints.createTask,
    { orgId, body },
    {
      summary: { titleKey: 'tasks.new', text: task.title },
      change: { resource: 'tasks', recordId: task.id, type: 'create', fields: task },
    },
  );
}

function updateTask(
  task: Task,
  body: UpdateTaskApiArg['body'],
  fields: Partial<Task>,
): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.updateTask,
    { orgId: task.orgId, taskId: task.id, body },
    {
      summary: { titleKey: 'tasks.title', text: fields.title ?? task.title },
      change: { resource: 'tasks', recordId: task.id, type: 'update', fields },
    },
  );
}

/** Sends only the values that differ from `task`. */
export function editTask(task: Task, values: TaskValues): AppThunk<Promise<WriteOutcome>> {
  const { title, description, dueAt, completionMode, attachments } = values;
  const assigneeIds = values.assignees.map(({ id }) => id);
  const changes = {
    ...pickChangedFields(task, { title, description, dueAt, completionMode }),
    ...(!shallowEqual(attachments, task.attachments) && { attachments }),
    ...(!shallowEqual(assigneeIds, task.assigneeIds) && { assigneeIds }),
  };
  const assignees = values.assignees.map((user) => ({
    user,
    completedAt: findCompletionTime(task, user.id),
  }));
  return updateTask(task, changes, { ...changes, assignees });
}

export function setTaskStatus(
  task: Task,
  status: TaskStatus,
  user: UserSummary,
): AppThunk<Promise<WriteOutcome>> {
  return updateTask(
    task,
    { status },
    predictTaskProgress(task, status, toUserSummary(user), new Date().toISOString()),
  );
}

export function deleteTask({ id, orgId, title }: Task): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.deleteTask,
    { orgId, taskId: id },
    {
      summary: { titleKey: 'tasks.delete.action', text: title },
      change: { resource: 'tasks', recordId: id, type: 'delete' },
    },
  );
}
