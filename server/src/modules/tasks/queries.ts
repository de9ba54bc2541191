import { sql, type SelectQueryBuilder } from 'kysely';
import type { MemberContext } from '../../context.js';
import { matchesAnyId } from '../../db/expressions.js';
import type { DB } from '../../db/generated.js';
import { formatJsonTimestamp } from '../../db/jsonTimestamp.js';
import { countRows, fetchPage, type PageOrder } from '../../db/pagination.js';
import { NotFoundError } from '../../http/errors.js';
import type { Page } from '../../http/schemas.js';
import { selectUserSummary } from '../users/queries.js';
import type { Task, TaskListQuery } from './schemas.js';

const ASSIGNEE_IDS = sql<string[]>`
  array(select user_id from task_assignees where task_id = tasks.id order by position)
`;

const ASSIGNEES = sql<Task['assignees']>`(
  select coalesce(json_agg(json_build_object(
    'user', ${selectUserSummary('assignee.userId')},
    'completedAt', ${formatJsonTimestamp('assignee.completedAt')}
  ) order by assignee.position), '[]')
  from task_assignees as assignee where assignee.task_id = tasks.id
)`;

/** Neither branch has a condition, which lets the planner merge two ordered index scans. */
const READERS = sql`(
  select org_id, creator_id as user_id, created_at as task_created_at, id as task_id, true as is_creator
  from tasks
  union all
  select org_id, user_id, task_created_at, task_id, false from task_assignees
)`;

function selectOrgTasks(context: MemberContext): SelectQueryBuilder<DB, 'tasks', Task> {
  return context.db
    .selectFrom('tasks')
    .select(['tasks.id', 'tasks.orgId', 'tasks.dueAt', 'title', 'description', 'creatorId'])
    .select(['completionMode', 'status', 'closedAt', 'createdAt'])
    .select([
      sql<Task['attachments']>`attachments`.as('attachments'),
      selectUserSummary('tasks.creatorId').as('creator'),
      selectUserSummary('tasks.closedById').as('closedBy'),
      ASSIGNEE_IDS.as('assigneeIds'),
      ASSIGNEES.as('assignees'),
      sql<boolean>`creator_id = ${context.userId}`.as('canEdit'),
    ])
    .where('tasks.orgId', '=', context.orgId);
}

export function selectReadableTasks(context: MemberContext): SelectQueryBuilder<DB, 'tasks', Task> {
  const { orgId, userId } = context;
  // The last condition keeps one of the two rows of a creator who is also an assignee.
  const isCallerRow = sql<boolean>`
    reader.task_id = tasks.id and reader.org_id = ${orgId} and reader.user_id = ${userId}
    and (reader.is_creator or creator_id <> ${userId})
  `;
  return selectOrgTasks(context).innerJoin(READERS.as('reader'), (join) => join.on(isCallerRow));
}

export async function getTask(context: MemberContext, taskId: string): Promise<Task> {
  const task = await selectReadableTasks(context).where('id', '=', taskId).executeTakeFirst();
  if (!task) throw new NotFoundError('Task', taskId);
  return task;
}

export async function lockTask(context: MemberContext, taskId: string): Promise<Task> {
  // Read in a second statement, whose snapshot includes the previous lock holder's assignee rows.
  await selectReadableTasks(context)
    .clearSelect()
    .select('id')
    .where('id', '=', taskId)
    .forUpdate('tasks')
    .execute();
  return getTask(context, taskId);
}

export async function canReadAnyTask(context: MemberContext, taskIds: string[]): Promise<boolean> {
  return (await countRows(selectReadableTasks(context).where(matchesAnyId('id', taskIds)))) > 0;
}

function orderByDueTime(dueColumn: string, idColumn: string): PageOrder {
  return { keys: [sql`coalesce(${sql.ref(dueColumn)}, 'infinity')`, idColumn], direction: 'asc' };
}

function listAssignedTasks(context: MemberContext, listQuery: TaskListQuery): Promise<Page<Task>> {
  const query = selectOrgTasks(context)
    .innerJoin('taskAssignees as own', 'own.taskId', 'tasks.id')
    .where('own.orgId', '=', context.orgId)
    .where('own.userId', '=', context.userId);

  if (listQuery.progress === 'open') {
    return fetchPage(
      query.where('own.finishedAt', 'is', null),
      listQuery,
      orderByDueTime('own.dueAt', 'own.taskId'),
    );
  }
  return fetchPage(query.where('own.finishedAt', 'is not', null), listQuery, {
    keys: ['own.finishedAt', 'own.taskId'],
    direction: 'desc',
  });
}

function listCreatedTasks(context: MemberContext, listQuery: TaskListQuery): Promise<Page<Task>> {
  const query = selectOrgTasks(context).where('creatorId', '=', context.userId);

  if (listQuery.progress === 'open') {
    return fetchPage(query.where('closedAt', 'is', null), listQuery, orderByDueTime('dueAt', 'id'));
  }
  return fetchPage(query.where('closedAt', 'is not', null), listQuery, {
    keys: ['closedAt', 'id'],
    direction: 'desc',
  });
}

export function listTasks(context: MemberContext, listQuery: TaskListQuery): Promise<Page<Task>> {
  if (listQuery.scope === 'assigned') return listAssignedTasks(context, listQuery);
  if (listQuery.scope === 'created') return listCreatedTasks(context, listQuery);
  return fetchPage(selectReadableTasks(context), listQuery, {
    keys: ['reader.taskCreatedAt', 'reader.taskId'],
    direction: 'desc',
  });
}
