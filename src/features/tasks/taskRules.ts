import dayjs from 'dayjs';
import type { Task, TaskStatus, UserSummary } from '@/src/services/api/generated';

export const MAX_TASK_TITLE_LENGTH = 100;

export interface TaskFilter {
  scope: 'assigned' | 'created';
  progress: 'open' | 'finished';
}
export type DueGroup = 'overdue' | 'today' | 'upcoming' | 'noDate';
export type TaskProgress = Pick<Task, 'status' | 'assignees' | 'closedAt' | 'closedBy'>;

export function getDueGroup(dueAt: string | null, nowMs: number): DueGroup {
  if (!dueAt) return 'noDate';
  if (dayjs(dueAt).isBefore(nowMs)) return 'overdue';
  return dayjs(dueAt).isSame(nowMs, 'day') ? 'today' : 'upcoming';
}

export function findCompletionTime(task: Task, userId: string): string | null {
  return task.assignees.find(({ user }) => user.id === userId)?.completedAt ?? null;
}

export function countCompletions({ assignees }: Pick<Task, 'assignees'>): number {
  return assignees.filter(({ completedAt }) => completedAt !== null).length;
}

export function canCompleteTask(task: Task, userId: string): boolean {
  return task.status === 'open' && findCompletionTime(task, userId) === null;
}

export function canReopenTask(task: Task, userId: string): boolean {
  if (task.status !== 'open' && task.canEdit) return true;
  return task.status !== 'cancelled' && findCompletionTime(task, userId) !== null;
}

function setCompletions(
  task: Task,
  userIds: string[],
  completedAt: string | null,
): Task['assignees'] {
  return task.assignees.map((assignee) =>
    userIds.includes(assignee.user.id) ? { ...assignee, completedAt } : assignee,
  );
}

/** Predicts the server's result of `user` setting `status`, for display while the write is queued. */
export function predictTaskProgress(
  task: Task,
  status: TaskStatus,
  user: UserSummary,
  time: string,
): TaskProgress {
  const openFields = { status: 'open', closedAt: null, closedBy: null } as const;
  const closedFields = { status, closedAt: time, closedBy: user };

  if (status === 'done') {
    const assignees = setCompletions(task, [user.id], time);
    const isAwaitingOthers =
      task.completionMode === 'all' &&
      task.assigneeIds.includes(user.id) &&
      countCompletions({ assignees }) < assignees.length;
    return { ...(isAwaitingOthers ? openFields : closedFields), assignees };
  }

  const fields = status === 'open' ? openFields : closedFields;
  if (task.status === 'done' && task.canEdit) {
    return { ...fields, assignees: setCompletions(task, task.assigneeIds, null) };
  }
  if (status === 'cancelled' || task.status === 'cancelled') {
    return { ...fields, assignees: task.assignees };
  }
  return { ...fields, assignees: setCompletions(task, [user.id], null) };
}

function getDueTimeMs({ dueAt }: Task): number {
  return dueAt ? Date.parse(dueAt) : Number.MAX_SAFE_INTEGER;
}

/** Filters and sorts like the server: open tasks by due time, finished ones newest first. */
export function arrangeTasks<Item extends Task>(
  tasks: Item[],
  { scope, progress }: TaskFilter,
  userId: string,
): Item[] {
  function getFinishTimeMs(task: Task): number {
    const finishedAt =
      (scope === 'assigned' ? findCompletionTime(task, userId) : null) ?? task.closedAt;
    return finishedAt ? Date.parse(finishedAt) : 0;
  }

  const scopedTasks = tasks.filter((task) =>
    scope === 'assigned' ? task.assigneeIds.includes(userId) : task.creatorId === userId,
  );
  if (progress === 'open') {
    return scopedTasks
      .filter((task) => getFinishTimeMs(task) === 0)
      .sort((first, second) => getDueTimeMs(first) - getDueTimeMs(second));
  }
  return scopedTasks
    .filter((task) => getFinishTimeMs(task) > 0)
    .sort((first, second) => getFinishTimeMs(second) - getFinishTimeMs(first));
}

/** The first line becomes the title. Text that does not fit is kept whole as the description. */
export function splitTaskText(text: string): Pick<Task, 'title' | 'description'> {
  const trimmedText = text.trim();
  const [firstLine = ''] = trimmedText.split('\n');
  // Cutting at a UTF-16 index can leave the first half of a surrogate pair.
  const title = firstLine
    .slice(0, MAX_TASK_TITLE_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trim();
  return { title, description: title === trimmedText ? '' : trimmedText };
}
