import type { ServerModule } from '../serverModule.js';
import { exportRoutes } from './routes.js';

export const exportsModule: ServerModule = { routes: exportRoutes };
