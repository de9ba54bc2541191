import type { ServerModule } from '../serverModule.js';
import { orgRoutes } from './routes.js';
import { orgSettingsRoutes } from './settingsRoutes.js';

export const orgsModule: ServerModule = {
  routes: [...orgRoutes, ...orgSettingsRoutes],
  mediaAccessRules: [
    {
      resource: 'orgs',
      scope: 'org',
      canReadAny: (context, orgIds) => Promise.resolve(orgIds.includes(context.orgId)),
    },
  ],
};
