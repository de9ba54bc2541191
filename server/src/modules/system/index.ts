import type { ServerModule } from '../serverModule.js';
import { deleteExpiredRowsJob, unlockAbandonedJobsJob } from './jobs.js';
import { systemRoutes } from './routes.js';

export const systemModule: ServerModule = {
  routes: systemRoutes,
  scheduledJobs: [deleteExpiredRowsJob, unlockAbandonedJobsJob],
};
