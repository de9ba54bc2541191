import type { UserContext } from '../../context.js';
import type { ReadMark, ReadMarkRequest } from './messageSchemas.js';
import { getOwnConversation, selectActiveParticipants } from './participants.js';

/** Moves the caller's read mark forward, at most to the conversation's last message. */
export async function markConversationRead(
  context: UserContext,
  request: ReadMarkRequest,
): Promise<ReadMark> {
  const { db, userId } = context;
  const conversation = await getOwnConversation(context, request.conversationId);
  const { id: conversationId, orgId, lastReadSequenceNumber } = conversation;
  const sequenceNumber = Math.min(request.sequenceNumber, conversation.lastSequenceNumber);
  if (sequenceNumber <= lastReadSequenceNumber) {
    return { orgId, conversationId, userId, sequenceNumber: lastReadSequenceNumber };
  }

  await db
    .updateTable('participants')
    .set({ lastReadSequenceNumber: sequenceNumber, lastReadAt: context.clock.now() })
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .where('lastReadSequenceNumber', '<', sequenceNumber)
    .execute();

  // Only senders show "Read by". Telling everyone would cost a group of n people n² events.
  const senderIdQuery = db
    .selectFrom('messages')
    .select('senderId')
    .where('conversationId', '=', conversationId)
    .where('sequenceNumber', '>', lastReadSequenceNumber)
    .where('sequenceNumber', '<=', sequenceNumber);
  const senders = await selectActiveParticipants(context)
    .select('participants.userId')
    .where('conversationId', '=', conversationId)
    .where('participants.userId', 'in', senderIdQuery)
    .execute();

  const readMark = { orgId, conversationId, userId, sequenceNumber };
  const recipientIds = [userId, ...senders.map((sender) => sender.userId)];
  context.publisher.emitToUsers(recipientIds, 'read:mark', readMark);
  return readMark;
}
