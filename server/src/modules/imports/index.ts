import type { ServerModule } from '../serverModule.js';
import { importRoutes } from './routes.js';

export const importsModule: ServerModule = { routes: importRoutes };
