import type { ServerModule } from '../serverModule.js';
import { recruitmentRoutes } from './routes.js';

export const recruitmentModule: ServerModule = {
  routes: recruitmentRoutes,
  mediaAccessRules: [
    {
      resource: 'candidates',
      scope: 'org',
      canReadAny: (context) => Promise.resolve(context.role === 'admin'),
    },
  ],
};
