import type { ServerModule } from '../serverModule.js';
import { deviceRoutes } from './routes.js';

export const devicesModule: ServerModule = { routes: deviceRoutes };
