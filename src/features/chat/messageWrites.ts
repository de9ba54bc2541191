import {
  api,
  type Attachment,
  type Message,
  type ReactionType,
  type UserSummary,
} from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { generateId } from '@/src/utils/ids';
import { enqueueEntry } from '../outbox/outboxStorage';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';
import type { PendingChange } from '../outbox/types';
import { selectCurrentUser, toUserSummary } from '../profile/profile';
import type { ConversationKey } from './chatFetching';
import { readMarkMoved } from './chatSlice';
import { draftChanged } from './draftsSlice';
import { toQuote } from './timeline';

export interface MessageContent {
  text?: string;
  attachment?: Attachment | null;
  quotedMessage?: Message | null;
  mentions?: UserSummary[];
}

/** The message as it is shown until the server has stored it. Its `id` is its `clientId`. */
export function buildPendingMessage(
  conversation: ConversationKey,
  sender: UserSummary,
  { text = '', attachment = null, quotedMessage, mentions = [] }: MessageContent,
): Message {
  const clientId = generateId();
  const attachmentKind = attachment?.isPhoto ? 'image' : 'file';
  return {
    id: clientId,
    clientId,
    orgId: conversation.orgId,
    conversationId: conversation.id,
    senderId: sender.id,
    sender: toUserSummary(sender),
    sequenceNumber: 0,
    revision: 0,
    kind: attachment ? attachmentKind : 'text',
    text,
    attachment,
    card: null,
    quoteId: quotedMessage?.id ?? null,
    quote: quotedMessage ? toQuote(quotedMessage) : null,
    mentions,
    reactions: [],
    sentAt: new Date().toISOString(),
    editedAt: null,
    isRecalled: false,
    status: 'pending',
  };
}

export function sendMessage(
  conversation: ConversationKey,
  content: MessageContent,
): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const message = buildPendingMessage(conversation, selectCurrentUser(getState()), content);
    const { clientId, conversationId, text, attachment, quoteId, mentions } = message;
    const mentionIds = mentions.map((user) => user.id);

    return dispatch(
      enqueueEntry({
        orgId: conversation.orgId,
        orderingKey: conversationId,
        summary: { titleKey: 'chat.message', text: text || (attachment?.name ?? '') },
        operation: {
          type: 'message',
          request: { clientId, conversationId, text, attachment, quoteId, mentionIds },
        },
        change: { resource: 'messages', recordId: clientId, type: 'create', fields: message },
      }),
    );
  };
}

/** Takes the text from the store and clears it at once, so that repeated taps send it once. */
export function sendDraft(
  conversation: ConversationKey,
  quotedMessage: Message | null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const conversationId = conversation.id;
    const draft = getState().drafts.byConversationId[conversationId];
    const text = draft?.text.trim();
    if (!draft || !text) return;

    dispatch(draftChanged({ conversationId, draft: { text: '', mentions: [] } }));
    const mentions = draft.mentions.filter((user) => text.includes(`@${user.displayName}`));
    try {
      await dispatch(sendMessage(conversation, { text, mentions, quotedMessage }));
    } catch (error) {
      dispatch(draftChanged({ conversationId, draft }));
      throw error;
    }
  };
}

function getMessageArgs({ orgId, conversationId, id }: Message): {
  orgId: string;
  conversationId: string;
  messageId: string;
} {
  return { orgId, conversationId, messageId: id };
}

function buildUpdate(message: Message, fields: Partial<Message>): PendingChange {
  return { resource: 'messages', recordId: message.id, type: 'update', fields };
}

export function editMessage(message: Message, text: string): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.editMessage,
    { ...getMessageArgs(message), body: { text } },
    {
      summary: { titleKey: 'chat.changes.edit', text },
      change: buildUpdate(message, { text, editedAt: new Date().toISOString() }),
    },
  );
}

export function recallMessage(message: Message): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(api.endpoints.recallMessage, getMessageArgs(message), {
    summary: { titleKey: 'chat.changes.recall', text: message.text },
    change: buildUpdate(message, { isRecalled: true }),
  });
}

export function setReaction(
  message: Message,
  type: ReactionType,
  isSelected: boolean,
): AppThunk<Promise<WriteOutcome>> {
  return (dispatch, getState) => {
    const { id: userId } = selectCurrentUser(getState());
    const hasType = message.reactions.some((reaction) => reaction.type === type);
    const reactions = (hasType ? message.reactions : [...message.reactions, { type, userIds: [] }])
      .map((reaction) => {
        if (reaction.type !== type) return reaction;
        const otherIds = reaction.userIds.filter((id) => id !== userId);
        return { type, userIds: isSelected ? [...otherIds, userId] : otherIds };
      })
      .filter((reaction) => reaction.userIds.length > 0);

    return dispatch(
      submitWrite(
        api.endpoints.setReaction,
        { ...getMessageArgs(message), type, body: { isSelected } },
        {
          summary: { titleKey: 'chat.changes.reaction', text: message.text },
          change: buildUpdate(message, { reactions }),
        },
      ),
    );
  };
}

export function markConversationRead(conversationId: string, sequenceNumber: number): AppThunk {
  return (dispatch, getState) => {
    const conversation = getState().chat.conversations[conversationId];
    if (!conversation || sequenceNumber <= conversation.lastReadSequenceNumber) return;

    const { id: userId } = selectCurrentUser(getState());
    dispatch(readMarkMoved({ conversationId, sequenceNumber, userId, isAcknowledged: false }));
  };
}
