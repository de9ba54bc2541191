import type { ServerModule } from '../serverModule.js';
import { authRoutes } from './routes.js';
import { deleteExpiredSessions } from './sessions.js';
import { deleteExpiredChallenges } from './signInCodes.js';

export const authModule: ServerModule = {
  routes: authRoutes,
  scheduledJobs: [
    { name: 'delete_expired_sessions', schedule: '20 3 * * *', handler: deleteExpiredSessions },
    { name: 'delete_expired_challenges', schedule: '25 3 * * *', handler: deleteExpiredChallenges },
  ],
};
