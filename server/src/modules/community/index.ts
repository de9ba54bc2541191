import type { ServerModule } from '../serverModule.js';
import { communityRoutes } from './routes.js';

export const communityModule: ServerModule = { routes: communityRoutes };
