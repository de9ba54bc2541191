import type { ServerModule } from '../serverModule.js';
import { conversationRoutes } from './conversationRoutes.js';
import { leaveAllGroups, listGroupHoldings } from './holdings.js';
import { messageProcessEvents } from './messageDelivery.js';
import { pushMessagesJob } from './messageNotifications.js';
import { canReadAnyMessage } from './messageQueries.js';
import { messageRoutes } from './messageRoutes.js';
import { createChatSocketEvents } from './socketEvents.js';

export const chatModule: ServerModule = {
  routes: [...conversationRoutes, ...messageRoutes],
  queuedJobs: [pushMessagesJob],
  mediaAccessRules: [{ resource: 'messages', scope: 'org', canReadAny: canReadAnyMessage }],
  processEvents: messageProcessEvents,
  createSocketEvents: createChatSocketEvents,
  listHoldings: listGroupHoldings,
  onMembershipEnded: leaveAllGroups,
};
