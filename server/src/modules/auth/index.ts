import type { ServerModule } from '../serverModule.js';
import { authRoutes } from './routes.js';
import { clearExpiredPushTokens } from './sessions.js';
import { deleteExpiredChallenges } from './signInCodes.js';

export const authModule: ServerModule = {
  routes: authRoutes,
  scheduledJobs: [
    { name: 'clear_expired_push_tokens', schedule: '20 3 * * *', handler: clearExpiredPushTokens },
    { name: 'delete_expired_challenges', schedule: '25 3 * * *', handler: deleteExpiredChallenges },
  ],
};
