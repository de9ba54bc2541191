import type { ServerModule } from '../serverModule.js';
import { userRoutes } from './routes.js';
import { sharesOrgWithAnyUser } from './service.js';

export const usersModule: ServerModule = {
  routes: userRoutes,
  mediaAccessRules: [{ resource: 'users', scope: 'user', canReadAny: sharesOrgWithAnyUser }],
};
