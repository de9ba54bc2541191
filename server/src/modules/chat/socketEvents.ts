import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { ServerContext, UserContext } from '../../context.js';
import { runInTransaction } from '../../db/transaction.js';
import { HttpError } from '../../http/errors.js';
import { consumePoint } from '../../http/rateLimiter.js';
import { defineSocketEvent, type SocketEvent } from '../../realtime/socketEvent.js';
import { getUser } from '../users/service.js';
import { createBatchQueue } from './batchQueue.js';
import type { MessageDraft } from './batchState.js';
import { loadMessages } from './messageQueries.js';
import {
  readMarkRequestSchema,
  sendMessageRequestSchema,
  typingRequestSchema,
  type MessageAcknowledgement,
  type TypingEvent,
} from './messageSchemas.js';
import { storeMessages } from './messageStore.js';
import { getOwnConversation, listParticipantIds } from './participants.js';
import { markConversationRead } from './readMarks.js';

// The ids of one batch must fit in a PostgreSQL notification, which holds 8,000 bytes.
const MAX_BATCH_SIZE = 200;
// While PostgreSQL writes one partition's batch, this process delivers another's.
const PARTITION_COUNT = 3;
const TYPING_EVENTS_PER_MINUTE = 60;

async function publishTyping(context: UserContext, conversationId: string): Promise<TypingEvent> {
  await getOwnConversation(context, conversationId);
  const { id, displayName, avatarUrl } = await getUser(context, context.userId);
  const participantIds = await listParticipantIds(context, conversationId);

  const event = { conversationId, user: { id, displayName, avatarUrl } };
  const recipientIds = participantIds.filter((userId) => userId !== id);
  context.publisher.emitToUsers(recipientIds, 'typing:start', event);
  return event;
}

export function createChatSocketEvents(serverContext: ServerContext): SocketEvent[] {
  // Counted in memory, per process: a database counter would cost more than the message itself.
  const messageLimiter = new RateLimiterMemory({
    keyPrefix: 'messages_per_user',
    points: serverContext.config.MESSAGE_RATE_LIMIT_PER_MINUTE,
    duration: 60,
  });
  const typingLimiter = new RateLimiterMemory({
    keyPrefix: 'typing_events_per_user',
    points: TYPING_EVENTS_PER_MINUTE,
    duration: 60,
  });
  // Group commit: the messages of many senders share one transaction, and so one disk flush.
  const storeDraft = createBatchQueue({
    processBatch: (drafts: MessageDraft[]) =>
      runInTransaction(serverContext, (context) => storeMessages(context, drafts)),
    getPartition: (draft) => parseInt(draft.conversationId.slice(0, 4), 16) % PARTITION_COUNT,
    maxBatchSize: MAX_BATCH_SIZE,
  });

  return [
    defineSocketEvent({
      name: 'message:send',
      payloadSchema: sendMessageRequestSchema,
      async handler({ userId, deviceId }, request): Promise<MessageAcknowledgement> {
        await consumePoint(messageLimiter, userId);
        const outcome = await storeDraft({ ...request, sender: { userId, deviceId } });
        if (outcome instanceof HttpError) throw outcome;
        const { messageId: id, isRepeated } = outcome;
        if (!isRepeated) return { id, status: 'sent' };

        const [message] = await loadMessages(serverContext, [id]);
        return { id, status: 'sent', message };
      },
    }),
    defineSocketEvent({
      name: 'read:mark',
      payloadSchema: readMarkRequestSchema,
      handler: markConversationRead,
    }),
    defineSocketEvent({
      name: 'typing:start',
      payloadSchema: typingRequestSchema,
      async handler(context, { conversationId }) {
        await consumePoint(typingLimiter, context.userId);
        return publishTyping(context, conversationId);
      },
    }),
  ];
}
