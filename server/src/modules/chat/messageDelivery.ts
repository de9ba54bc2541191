import type { ServerContext } from '../../context.js';
import type { ProcessEvent } from '../serverModule.js';
import { loadMessages } from './messageQueries.js';
import type { Message } from './messageSchemas.js';
import { loadParticipants, type ParticipantsByConversation } from './participants.js';

const MESSAGE_EVENT_NAMES = ['message:new', 'message:updated'] as const;
type MessageEventName = (typeof MESSAGE_EVENT_NAMES)[number];

function emitToLocalParticipants(
  { publisher }: ServerContext,
  eventName: MessageEventName,
  messages: Message[],
  participants: ParticipantsByConversation,
): void {
  for (const message of messages) {
    const oldestSequenceNumber = (message.quote ?? message).sequenceNumber;
    const readerIds: string[] = [];
    const readerIdsWithoutQuote: string[] = [];

    for (const { userId, firstSequenceNumber } of participants.get(message.conversationId) ?? []) {
      if (firstSequenceNumber <= oldestSequenceNumber) readerIds.push(userId);
      else if (firstSequenceNumber <= message.sequenceNumber) readerIdsWithoutQuote.push(userId);
    }
    publisher.emitToLocalUsers(readerIds, eventName, message);
    if (message.quote) {
      publisher.emitToLocalUsers(readerIdsWithoutQuote, eventName, { ...message, quote: null });
    }
  }
}

/** Other processes get one notification with the ids, and load the messages themselves. */
export function publishMessages(
  context: ServerContext,
  eventName: MessageEventName,
  messages: Message[],
  participants: ParticipantsByConversation,
): void {
  const messageIds = messages.map((message) => message.id);
  context.runAfterCommit(() => {
    emitToLocalParticipants(context, eventName, messages, participants);
    context.publisher.emitToOtherProcesses(eventName, messageIds);
  });
}

export const messageProcessEvents: ProcessEvent[] = MESSAGE_EVENT_NAMES.map((name) => ({
  name,
  async handler(context, messageIds): Promise<void> {
    const messages = await loadMessages(context, messageIds);
    const conversationIds = messages.map((message) => message.conversationId);
    const participants = await loadParticipants(context, conversationIds);
    emitToLocalParticipants(context, name, messages, participants);
  },
}));
