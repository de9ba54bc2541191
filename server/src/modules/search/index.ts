import type { ServerModule } from '../serverModule.js';
import { searchRoutes } from './routes.js';

export const searchModule: ServerModule = { routes: searchRoutes };
