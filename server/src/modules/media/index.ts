import type { ServerModule } from '../serverModule.js';
import { deleteUnreferencedMediaJob } from './jobs.js';
import { mediaRoutes } from './routes.js';

export const mediaModule: ServerModule = {
  routes: mediaRoutes,
  scheduledJobs: [deleteUnreferencedMediaJob],
};
