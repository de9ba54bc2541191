import type { ServerModule } from '../serverModule.js';
import { roomRoutes } from './routes.js';

export const roomsModule: ServerModule = { routes: roomRoutes };
