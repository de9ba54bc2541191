import type { ServerModule } from '../serverModule.js';
import { escalateOrphanedSteps } from './reassignment.js';
import { canReadAnyRequest } from './requestQueries.js';
import { requestRoutes } from './requestRoutes.js';
import { createStarterTemplates } from './starterTemplates.js';
import { templateRoutes } from './templateRoutes.js';

export const approvalsModule: ServerModule = {
  routes: [...templateRoutes, ...requestRoutes],
  scheduledJobs: [
    { name: 'escalate_orphaned_steps', schedule: '* * * * *', handler: escalateOrphanedSteps },
  ],
  mediaAccessRules: [
    { resource: 'approval-requests', scope: 'org', canReadAny: canReadAnyRequest },
  ],
  onOrgCreated: createStarterTemplates,
};
