import type { ServerModule } from '../serverModule.js';
import { hasSalarySlips } from './queries.js';
import { payrollRoutes } from './routes.js';

export const payrollModule: ServerModule = {
  routes: payrollRoutes,
  hasRecordedAmounts: hasSalarySlips,
};
