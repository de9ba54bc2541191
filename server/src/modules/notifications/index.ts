import type { ServerModule } from '../serverModule.js';
import { registerPushTokenJob, sendPushJob } from './push.js';
import { notificationRoutes } from './routes.js';

export const notificationsModule: ServerModule = {
  routes: notificationRoutes,
  queuedJobs: [sendPushJob, registerPushTokenJob],
};
