import type { ServerModule } from '../serverModule.js';
import { hasLedgerEntries } from './queries.js';
import { walletRoutes } from './routes.js';
import { cancelPendingTransfers } from './transfers.js';

export const walletModule: ServerModule = {
  routes: walletRoutes,
  onMembershipEnded: cancelPendingTransfers,
  hasRecordedAmounts: hasLedgerEntries,
};
