import type { ServerModule } from '../serverModule.js';
import { eventRoutes } from './routes.js';

export const eventsModule: ServerModule = { routes: eventRoutes };
