import type { ServerModule } from '../serverModule.js';
import { orgRoutes } from './routes.js';

export const orgsModule: ServerModule = { routes: orgRoutes };
