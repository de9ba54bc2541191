import type { ServerModule } from '../serverModule.js';
import { employeeRecordRoutes } from './routes.js';

export const employeeRecordsModule: ServerModule = { routes: employeeRecordRoutes };
