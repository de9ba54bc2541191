import type { ServerModule } from '../serverModule.js';
import { noteRoutes } from './routes.js';

export const notesModule: ServerModule = { routes: noteRoutes };
