import type { ServerModule } from '../serverModule.js';
import { auditRoutes } from './routes.js';

export const auditModule: ServerModule = { routes: auditRoutes };
