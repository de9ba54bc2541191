import type { ServerModule } from '../serverModule.js';
import { checkInRoutes } from './checkInRoutes.js';
import { correctionTemplate } from './correctionTemplate.js';
import { leaveTemplate } from './leaveTemplate.js';
import { closePastPeriod } from './periods.js';
import { reportRoutes } from './reportRoutes.js';
import { ruleRoutes } from './ruleRoutes.js';

export const attendanceModule: ServerModule = {
  routes: [...ruleRoutes, ...checkInRoutes, ...reportRoutes],
  approvalTemplates: [leaveTemplate, correctionTemplate],
  beforeOrgChange: closePastPeriod,
};
