import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../context.js';
import { HttpError } from '../../http/errors.js';
import type { MessageDraft } from './batchState.js';
import { getReadableMessage } from './messageQueries.js';
import type { Message } from './messageSchemas.js';
import { storeMessages } from './messageStore.js';
import { getOwnConversation } from './participants.js';

export { getOwnConversation, listParticipantIds } from './participants.js';

export type NewMessage = Omit<MessageDraft, 'sender' | 'clientId'> & { clientId?: string };

/** Posts a message or a card as the caller, in the caller's transaction. */
export async function postMessage(context: MemberContext, message: NewMessage): Promise<Message> {
  const conversation = await getOwnConversation(context, message.conversationId);

  const sender = { userId: context.userId, deviceId: context.deviceId };
  const clientId = message.clientId ?? randomUUID();
  const [outcome] = await storeMessages(context, [{ ...message, clientId, sender }]);
  if (!outcome) throw new Error('storeMessages returned no outcome for 1 draft');
  if (outcome instanceof HttpError) throw outcome;
  return getReadableMessage(context, conversation, outcome.messageId);
}
