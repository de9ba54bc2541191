import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { ServerContext, UserContext } from '../../context.js';
import { ConflictError, HttpError, NotFoundError } from '../../http/errors.js';
import type { Attachment } from '../media/schemas.js';
import { addMediaReferences, resolveAttachment } from '../media/service.js';
import { publishMessages } from './messageDelivery.js';
import { notifyOfMessages } from './messageNotifications.js';
import { getReadableMessage, loadMessages } from './messageQueries.js';
import type { Message, MessageCard, SendMessageRequest } from './messageSchemas.js';
import {
  loadParticipants,
  lockConversations,
  type ConversationRow,
  type Participant,
} from './participants.js';

export interface MessageDraft extends SendMessageRequest {
  sender: Pick<UserContext, 'userId' | 'deviceId'>;
  /** Set only by server code: `message:send` has no such field. */
  card?: MessageCard;
}

type MessageRow = Pick<
  Message,
  | 'id'
  | 'orgId'
  | 'conversationId'
  | 'senderId'
  | 'clientId'
  | 'sequenceNumber'
  | 'revision'
  | 'kind'
  | 'text'
  | 'attachment'
  | 'card'
  | 'quoteId'
> & { mentionIds: string[] };

function buildClientKey({ sender, clientId }: MessageDraft): string {
  return `${sender.userId}:${clientId}`;
}

/** Maps the client key of each draft that was stored before to its message id. */
async function findStoredIds(
  { db }: ServerContext,
  drafts: MessageDraft[],
): Promise<Map<string, string>> {
  const senderIds = drafts.map((draft) => draft.sender.userId);
  const clientIds = drafts.map((draft) => draft.clientId);
  // The limit forces one index lookup per draft, also while the table has no statistics.
  const { rows } = await sql<{ clientKey: string; id: string }>`
    select sender_id || ':' || client_id as client_key, id
    from unnest(${senderIds}::uuid[], ${clientIds}::text[]) as drafts (sender_id, client_id)
    cross join lateral (
      select id from messages
      where messages.sender_id = drafts.sender_id and messages.client_id = drafts.client_id
      limit 1
    ) as stored
  `.execute(db);
  return new Map(rows.map((row) => [row.clientKey, row.id]));
}

function getMessageKind(attachment: Attachment | null, card?: MessageCard): Message['kind'] {
  if (card) return card.kind;
  if (!attachment) return 'text';
  return attachment.isPhoto ? 'image' : 'file';
}

/** Checks `draft`, then takes the next sequence number and revision from `conversation`. */
async function buildMessageRow(
  context: ServerContext,
  draft: MessageDraft,
  conversation: ConversationRow | undefined,
  participants: Participant[],
): Promise<MessageRow> {
  const sender = participants.find((participant) => participant.userId === draft.sender.userId);
  if (!conversation || !sender) throw new NotFoundError('Conversation', draft.conversationId);
  if (conversation.kind === 'direct' && participants.length < 2) {
    throw new ConflictError('recipient_left', 'The other participant is no longer a member');
  }

  const { id: conversationId, orgId } = conversation;
  if (draft.quoteId) {
    const { firstSequenceNumber } = sender;
    await getReadableMessage(context, { id: conversationId, firstSequenceNumber }, draft.quoteId);
  }
  const attachment = draft.attachment
    ? await resolveAttachment({ ...context, ...draft.sender }, orgId, draft.attachment.url)
    : null;
  // A notice may name someone who was just removed; a user can mention participants only.
  const mentionIds = [...new Set(draft.mentionIds)].filter(
    (id) => draft.card?.kind === 'notice' || participants.some(({ userId }) => userId === id),
  );

  conversation.lastSequenceNumber += 1;
  conversation.revision += 1;
  return {
    id: randomUUID(),
    orgId,
    conversationId,
    senderId: sender.userId,
    clientId: draft.clientId,
    sequenceNumber: conversation.lastSequenceNumber,
    revision: conversation.revision,
    kind: getMessageKind(attachment, draft.card),
    text: draft.text,
    attachment,
    card: draft.card ?? null,
    quoteId: draft.quoteId ?? null,
    mentionIds,
  };
}

/** Inserts `rows` and advances their conversations' counters in one statement. */
async function insertMessageRows(context: ServerContext, rows: MessageRow[]): Promise<void> {
  const now = context.clock.now();
  await sql`
    with inserted as (
      insert into messages (
        id, org_id, conversation_id, sender_id, client_id, sequence_number, revision,
        kind, text, attachment, card, quote_id, mention_ids, sent_at
      )
      select *, ${now}::timestamptz from json_to_recordset(${JSON.stringify(rows)}) as rows (
        "id" uuid, "orgId" uuid, "conversationId" uuid, "senderId" uuid, "clientId" text,
        "sequenceNumber" integer, "revision" integer, "kind" message_kind, "text" text,
        "attachment" jsonb, "card" jsonb, "quoteId" uuid, "mentionIds" uuid[]
      )
      returning conversation_id
    )
    update conversations
    set last_sequence_number = last_sequence_number + counts.message_count,
        revision = revision + counts.message_count,
        last_message_at = ${now}
    from (select conversation_id, count(*) as message_count from inserted group by 1) as counts
    where conversations.id = counts.conversation_id
  `.execute(context.db);

  for (const { id, orgId, attachment } of rows) {
    if (!attachment) continue;
    await addMediaReferences(context, { orgId, resource: 'messages', id }, [attachment]);
  }
}

/**
 * Stores `drafts` in order, in the caller's transaction, with a fixed number of queries for plain
 * text. Returns each draft's message or refusal. A repeated `clientId` yields the stored message.
 */
export async function storeMessages(
  context: ServerContext,
  drafts: MessageDraft[],
): Promise<(Message | HttpError)[]> {
  const conversationIds = [...new Set(drafts.map((draft) => draft.conversationId))];
  // The lock keeps the counters free of gaps and the participants unchanged until commit.
  const lockedRows = await lockConversations(context, conversationIds);
  const conversations = new Map(lockedRows.map((row) => [row.id, row]));
  const participants = await loadParticipants(context, conversationIds);
  const idsByClientKey = await findStoredIds(context, drafts);

  const newRows: MessageRow[] = [];
  async function resolveMessageId(draft: MessageDraft): Promise<string> {
    const storedId = idsByClientKey.get(buildClientKey(draft));
    if (storedId) return storedId;

    const { conversationId } = draft;
    const members = participants.get(conversationId) ?? [];
    const row = await buildMessageRow(context, draft, conversations.get(conversationId), members);
    newRows.push(row);
    idsByClientKey.set(buildClientKey(draft), row.id);
    return row.id;
  }

  const outcomes: (string | HttpError)[] = [];
  for (const draft of drafts) {
    try {
      outcomes.push(await resolveMessageId(draft));
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      outcomes.push(error);
    }
  }

  await insertMessageRows(context, newRows);
  const messages = await loadMessages(context, [...idsByClientKey.values()]);
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  function getMessage(messageId: string): Message {
    const message = messagesById.get(messageId);
    if (!message) throw new Error(`Message ${messageId} is missing after its insert`);
    return message;
  }

  const newMessages = newRows.map((row) => getMessage(row.id));
  await notifyOfMessages(context, newMessages, conversations, participants);
  publishMessages(context, 'message:new', newMessages, participants);
  return outcomes.map((outcome) => (outcome instanceof HttpError ? outcome : getMessage(outcome)));
}
