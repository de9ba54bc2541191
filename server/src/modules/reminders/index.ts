import type { ServerModule } from '../serverModule.js';
import { reminderRoutes } from './routes.js';

export const remindersModule: ServerModule = { routes: reminderRoutes };
