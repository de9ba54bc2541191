import type { ServerModule } from '../serverModule.js';
import { memberRoutes } from './routes.js';

export const membersModule: ServerModule = { routes: memberRoutes };
