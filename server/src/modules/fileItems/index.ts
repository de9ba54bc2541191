import type { ServerModule } from '../serverModule.js';
import { fileItemRoutes } from './routes.js';
import { indexFileTextJob } from './textIndex.js';
import { purgeFileTrashJob } from './trash.js';
import { fileVersionRoutes } from './versionRoutes.js';

export const fileItemsModule: ServerModule = {
  routes: [...fileItemRoutes, ...fileVersionRoutes],
  queuedJobs: [indexFileTextJob],
  scheduledJobs: [purgeFileTrashJob],
  // Every member can read every item, since anyone can restore one from the trash.
  mediaAccessRules: [
    { resource: 'fileItems', scope: 'org', canReadAny: () => Promise.resolve(true) },
  ],
};
