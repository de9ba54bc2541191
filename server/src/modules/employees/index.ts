import type { ServerModule } from '../serverModule.js';
import { employeeRoutes } from './routes.js';

export const employeesModule: ServerModule = { routes: employeeRoutes };
