import type { ServerModule } from '../serverModule.js';
import { refundExpiredPackets } from './refunds.js';
import { redPacketRoutes } from './routes.js';

export const redPacketsModule: ServerModule = {
  routes: redPacketRoutes,
  scheduledJobs: [
    { name: 'refund_expired_packets', schedule: '* * * * *', handler: refundExpiredPackets },
  ],
};
