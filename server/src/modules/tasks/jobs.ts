import { sql } from 'kysely';
import { runInTransaction } from '../../db/transaction.js';
import type { ScheduledJob } from '../../jobs/job.js';
import { notifyAboutTask } from './notifications.js';

const UNFINISHED_ASSIGNEE_IDS = sql<string[]>`
  array(select user_id from task_assignees where task_id = tasks.id and completed_at is null)
`;

export const notifyDueTasksJob: ScheduledJob = {
  name: 'notify_due_tasks',
  schedule: '* * * * *',
  handler: (serverContext) =>
    runInTransaction(serverContext, async (context) => {
      const dueTasks = await context.db
        .updateTable('tasks')
        .set({ isDueNotified: true })
        .where('closedAt', 'is', null)
        .where('isDueNotified', '=', false)
        .where('dueAt', '<=', context.clock.now().toISOString())
        .returning(['id', 'orgId', 'title', UNFINISHED_ASSIGNEE_IDS.as('recipientIds')])
        .execute();

      for (const task of dueTasks) {
        await notifyAboutTask(context, task, task.recipientIds, {
          en: 'A task is due',
          zh: '任务已到期',
        });
      }
    }),
};
