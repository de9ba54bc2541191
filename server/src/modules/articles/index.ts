import type { ServerModule } from '../serverModule.js';
import { articleMediaRule } from './queries.js';
import { articleRoutes } from './routes.js';

export const articlesModule: ServerModule = {
  routes: articleRoutes,
  mediaAccessRules: [articleMediaRule],
};
