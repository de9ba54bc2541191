import type { ServerContext } from '../../context.js';
import { HttpError } from '../../http/errors.js';
import {
  buildClientKey,
  lockBatchState,
  type BatchState,
  type MessageDraft,
} from './batchState.js';
import { publishMessages } from './messageDelivery.js';
import { notifyOfMessages } from './messageNotifications.js';
import { loadMessages } from './messageQueries.js';
import { buildMessageRow, insertMessageRows, type MessageRow } from './messageRows.js';
import type { Message } from './messageSchemas.js';

export interface StoredDraft {
  messageId: string;
  /** An earlier draft had the same sender and `clientId`, so nothing was stored or published. */
  isRepeated: boolean;
}

/** Reads back only the rows with a quote or a mention, whose content is in other rows. */
async function presentNewMessages(
  context: ServerContext,
  { sendersById }: BatchState,
  rows: MessageRow[],
  sentAt: string,
): Promise<Message[]> {
  const messages: Message[] = [];
  const incompleteIds: string[] = [];
  for (const row of rows) {
    const sender = sendersById.get(row.senderId);
    if (!sender || row.quoteId || row.mentionIds.length > 0) {
      incompleteIds.push(row.id);
      continue;
    }
    messages.push({
      id: row.id,
      orgId: row.orgId,
      conversationId: row.conversationId,
      senderId: row.senderId,
      sender,
      clientId: row.clientId,
      sequenceNumber: row.sequenceNumber,
      revision: row.revision,
      kind: row.kind,
      text: row.text,
      attachment: row.attachment,
      card: row.card,
      quoteId: null,
      quote: null,
      mentions: [],
      reactions: [],
      sentAt,
      editedAt: null,
      isRecalled: false,
      status: 'sent',
    });
  }
  if (incompleteIds.length > 0) messages.push(...(await loadMessages(context, incompleteIds)));
  return messages.sort((first, second) => first.revision - second.revision);
}

/**
 * Stores `drafts` in order, in the caller's transaction, with a fixed number of queries for plain
 * text. Returns each draft's outcome or refusal.
 */
export async function storeMessages(
  context: ServerContext,
  drafts: MessageDraft[],
): Promise<(StoredDraft | HttpError)[]> {
  const state = await lockBatchState(context, drafts);
  const rows: MessageRow[] = [];
  const outcomes: (StoredDraft | HttpError)[] = [];
  for (const draft of drafts) {
    const clientKey = buildClientKey(draft);
    const storedId = state.messageIdsByClientKey.get(clientKey);
    if (storedId) {
      outcomes.push({ messageId: storedId, isRepeated: true });
      continue;
    }

    try {
      const row = await buildMessageRow(context, state, draft);
      rows.push(row);
      state.messageIdsByClientKey.set(clientKey, row.id);
      outcomes.push({ messageId: row.id, isRepeated: false });
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      outcomes.push(error);
    }
  }

  const sentAt = context.clock.now().toISOString();
  await insertMessageRows(context, rows, sentAt);
  const messages = await presentNewMessages(context, state, rows, sentAt);
  await notifyOfMessages(context, messages, state.conversations, state.participants);
  publishMessages(context, 'message:new', messages, state.participants);
  return outcomes;
}
