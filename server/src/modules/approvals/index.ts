import type { ServerModule } from '../serverModule.js';
import { listApprovalHoldings, transferApprovals } from './holdings.js';
import { canReadAnyRequest, hasRequestWithAmount } from './requestQueries.js';
import { requestRoutes } from './requestRoutes.js';
import { createStarterTemplates } from './starterTemplates.js';
import { templateRoutes } from './templateRoutes.js';

export const approvalsModule: ServerModule = {
  routes: [...templateRoutes, ...requestRoutes],
  mediaAccessRules: [
    { resource: 'approval-requests', scope: 'org', canReadAny: canReadAnyRequest },
  ],
  onOrgCreated: createStarterTemplates,
  listHoldings: listApprovalHoldings,
  onMembershipEnded: transferApprovals,
  hasRecordedAmounts: hasRequestWithAmount,
};
