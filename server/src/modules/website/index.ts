import type { ServerModule } from '../serverModule.js';
import { deleteExpiredPreviewTokensJob } from './previewTokens.js';
import { websiteRoutes } from './routes.js';
import { createWebsite } from './service.js';

export const websiteModule: ServerModule = {
  routes: websiteRoutes,
  scheduledJobs: [deleteExpiredPreviewTokensJob],
  mediaAccessRules: [
    {
      resource: 'website',
      scope: 'org',
      canReadAny: ({ role }) => Promise.resolve(role === 'admin'),
    },
  ],
  onOrgCreated: createWebsite,
};
