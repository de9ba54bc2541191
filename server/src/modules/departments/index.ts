import type { ServerModule } from '../serverModule.js';
import { listDepartmentHoldings, transferDepartments } from './holdings.js';
import { departmentRoutes } from './routes.js';

export const departmentsModule: ServerModule = {
  routes: departmentRoutes,
  listHoldings: listDepartmentHoldings,
  onMembershipEnded: transferDepartments,
};
