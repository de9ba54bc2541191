import type { ServerModule } from '../serverModule.js';
import { customerNoteRoutes } from './noteRoutes.js';
import { listCustomerHoldings, transferCustomers } from './ownership.js';
import { customerRoutes } from './routes.js';

export const customersModule: ServerModule = {
  routes: [...customerRoutes, ...customerNoteRoutes],
  listHoldings: listCustomerHoldings,
  onMembershipEnded: transferCustomers,
};
