import type { ServerModule } from '../serverModule.js';
import { invitationRoutes } from './routes.js';

export const invitationsModule: ServerModule = { routes: invitationRoutes };
