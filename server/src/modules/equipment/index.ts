import type { ServerModule } from '../serverModule.js';
import { equipmentRoutes } from './routes.js';
import { listEquipmentHoldings, transferEquipment } from './service.js';

export const equipmentModule: ServerModule = {
  routes: equipmentRoutes,
  mediaAccessRules: [
    { resource: 'equipment', scope: 'org', canReadAny: () => Promise.resolve(true) },
  ],
  listHoldings: listEquipmentHoldings,
  onMembershipEnded: transferEquipment,
};
