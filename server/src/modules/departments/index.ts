import type { ServerModule } from '../serverModule.js';
import { departmentRoutes } from './routes.js';
import { clearDepartmentHead } from './service.js';

export const departmentsModule: ServerModule = {
  routes: departmentRoutes,
  onMembershipEnded: clearDepartmentHead,
};
