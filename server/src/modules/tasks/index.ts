import type { ServerModule } from '../serverModule.js';
import { listTaskHoldings, transferTasks } from './holdings.js';
import { notifyDueTasksJob } from './jobs.js';
import { canReadAnyTask } from './queries.js';
import { taskRoutes } from './routes.js';

export const tasksModule: ServerModule = {
  routes: taskRoutes,
  scheduledJobs: [notifyDueTasksJob],
  mediaAccessRules: [{ resource: 'tasks', scope: 'org', canReadAny: canReadAnyTask }],
  listHoldings: listTaskHoldings,
  onMembershipEnded: transferTasks,
};
