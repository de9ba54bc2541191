import { sql, type RawBuilder } from 'kysely';
import type { ServerContext, UserContext } from '../../context.js';
import { selectUserSummary } from '../users/queries.js';
import type { UserSummary } from '../users/schemas.js';
import type { MessageCard, SendMessageRequest } from './messageSchemas.js';
import {
  lockConversations,
  selectParticipantEntries,
  type ConversationRow,
  type ParticipantsByConversation,
} from './participants.js';

export interface MessageDraft extends SendMessageRequest {
  sender: Pick<UserContext, 'userId' | 'deviceId'>;
  /** Set only by server code: `message:send` has no such field. */
  card?: MessageCard;
}

/** What a batch of drafts is checked against. */
export interface BatchState {
  conversations: Map<string, ConversationRow>;
  participants: ParticipantsByConversation;
  sendersById: Map<string, UserSummary>;
  /** Has an entry for each draft that was stored before. */
  messageIdsByClientKey: Map<string, string>;
}

export function buildClientKey({ sender, clientId }: MessageDraft): string {
  return `${sender.userId}:${clientId}`;
}

function selectSenderEntries(senderIds: string[]): RawBuilder<[string, UserSummary][]> {
  return sql`(
    select json_agg(json_build_array(sender_id, ${selectUserSummary('senderId')}))
    from unnest(${senderIds}::uuid[]) as sender_id
  )`;
}

function selectStoredIdEntries(
  senderIds: string[],
  clientIds: string[],
): RawBuilder<[string, string][] | null> {
  // The limit forces one index lookup per draft, also while the table has no statistics.
  return sql`(
    select json_agg(json_build_array(sender_id || ':' || client_id, id))
    from unnest(${senderIds}::uuid[], ${clientIds}::text[]) as drafts (sender_id, client_id)
    cross join lateral (
      select id from messages
      where messages.sender_id = drafts.sender_id and messages.client_id = drafts.client_id
      limit 1
    ) as stored
  )`;
}

/** The lock keeps the counters free of gaps and the participants unchanged until commit. */
export async function lockBatchState(
  context: ServerContext,
  drafts: MessageDraft[],
): Promise<BatchState> {
  const conversationIds = [...new Set(drafts.map((draft) => draft.conversationId))];
  const senderIds = drafts.map((draft) => draft.sender.userId);
  const clientIds = drafts.map((draft) => draft.clientId);
  const conversations = await lockConversations(context, conversationIds);

  // A second statement, whose snapshot includes what the lock's previous holder committed.
  const entries = await context.db
    .selectNoFrom([
      selectParticipantEntries(context, conversationIds).as('participants'),
      selectSenderEntries(senderIds).as('senders'),
      selectStoredIdEntries(senderIds, clientIds).as('storedIds'),
    ])
    .executeTakeFirstOrThrow();
  return {
    conversations: new Map(conversations.map((row) => [row.id, row])),
    participants: new Map(entries.participants),
    sendersById: new Map(entries.senders),
    messageIdsByClientKey: new Map(entries.storedIds),
  };
}
