import type { ServerModule } from '../serverModule.js';
import { commentRoutes } from './commentRoutes.js';
import { postRoutes } from './postRoutes.js';
import { postMediaRule } from './queries.js';

export const circlesModule: ServerModule = {
  routes: [...postRoutes, ...commentRoutes],
  mediaAccessRules: [postMediaRule],
};
