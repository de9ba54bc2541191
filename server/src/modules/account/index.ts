import type { ServerModule } from '../serverModule.js';
import { accountRoutes } from './routes.js';

export const accountModule: ServerModule = { routes: accountRoutes };
