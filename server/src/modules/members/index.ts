import type { ServerModule } from '../serverModule.js';
import { memberAdministrationRoutes } from './administrationRoutes.js';
import { memberRoutes } from './routes.js';

export const membersModule: ServerModule = {
  routes: [...memberRoutes, ...memberAdministrationRoutes],
};
