import type { ServerModule } from '../serverModule.js';
import { listEventHoldings, transferEvents } from './holdings.js';
import { eventRoutes } from './routes.js';

export const eventsModule: ServerModule = {
  routes: eventRoutes,
  listHoldings: listEventHoldings,
  onMembershipEnded: transferEvents,
};
