import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { ServerContext } from '../../context.js';
import { ConflictError, NotFoundError } from '../../http/errors.js';
import type { Attachment } from '../media/schemas.js';
import { addMediaReferences, resolveAttachment } from '../media/service.js';
import type { BatchState, MessageDraft } from './batchState.js';
import { getReadableMessage } from './messageQueries.js';
import type { Message, MessageCard } from './messageSchemas.js';

export type MessageRow = Pick<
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

function getMessageKind(attachment: Attachment | null, card?: MessageCard): Message['kind'] {
  if (card) return card.kind;
  if (!attachment) return 'text';
  return attachment.isPhoto ? 'image' : 'file';
}

/** Checks `draft`, then takes the next sequence number and revision from its conversation in `state`. */
export async function buildMessageRow(
  context: ServerContext,
  state: BatchState,
  draft: MessageDraft,
): Promise<MessageRow> {
  const { conversationId } = draft;
  const conversation = state.conversations.get(conversationId);
  const participants = state.participants.get(conversationId) ?? [];
  const sender = participants.find((participant) => participant.userId === draft.sender.userId);
  if (!conversation || !sender) throw new NotFoundError('Conversation', conversationId);
  if (conversation.kind === 'direct' && participants.length < 2) {
    throw new ConflictError('recipient_left', 'The other participant is no longer a member');
  }

  const { orgId } = conversation;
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
export async function insertMessageRows(
  context: ServerContext,
  rows: MessageRow[],
  sentAt: string,
): Promise<void> {
  await sql`
    with inserted as (
      insert into messages (
        id, org_id, conversation_id, sender_id, client_id, sequence_number, revision,
        kind, text, attachment, card, quote_id, mention_ids, sent_at
      )
      select *, ${sentAt}::timestamptz from json_to_recordset(${JSON.stringify(rows)}) as rows (
        "id" uuid, "orgId" uuid, "conversationId" uuid, "senderId" uuid, "clientId" text,
        "sequenceNumber" integer, "revision" integer, "kind" message_kind, "text" text,
        "attachment" jsonb, "card" jsonb, "quoteId" uuid, "mentionIds" uuid[]
      )
      returning conversation_id
    )
    update conversations
    set last_sequence_number = last_sequence_number + counts.message_count,
        revision = revision + counts.message_count,
        last_message_at = ${sentAt}
    from (select conversation_id, count(*) as message_count from inserted group by 1) as counts
    where conversations.id = counts.conversation_id
  `.execute(context.db);

  for (const { id, orgId, attachment } of rows) {
    if (!attachment) continue;
    await addMediaReferences(context, { orgId, resource: 'messages', id }, [attachment]);
  }
}
