import { sql, type RawBuilder } from 'kysely';
import type { Conversation } from './conversationSchemas.js';

/** Only this many of a conversation's newest messages are counted, which bounds the query's cost. */
const UNREAD_WINDOW_SIZE = 1000;

const MENTIONS_PARTICIPANT = sql`participants.user_id = any(messages.mention_ids)`;

export type UnreadCounts = Pick<Conversation, 'unreadCount' | 'unreadMentionCount'>;

/** Needs `participants` and `conversations` in the enclosing query. */
function aggregateUnreadMessages<Result>(aggregate: RawBuilder<Result>): RawBuilder<Result> {
  return sql`(
    select ${aggregate} from messages
    where messages.conversation_id = participants.conversation_id
      and messages.sequence_number > greatest(
        participants.last_read_sequence_number,
        conversations.last_sequence_number - ${sql.lit(UNREAD_WINDOW_SIZE)}
      )
      and messages.sequence_number <= conversations.last_sequence_number
      and messages.sender_id <> participants.user_id
      and messages.kind <> 'notice'
      and not messages.is_recalled
  )`;
}

export const UNREAD_COUNTS = aggregateUnreadMessages(sql<UnreadCounts>`json_build_object(
  'unreadCount', count(*), 'unreadMentionCount', count(*) filter (where ${MENTIONS_PARTICIPANT})
)`);

export function selectOrgUnreadCount(orgIdColumn: string, userId: string): RawBuilder<number> {
  const badgeCount = aggregateUnreadMessages(
    sql`count(*) filter (where not participants.is_muted or ${MENTIONS_PARTICIPANT})`,
  );
  return sql`(
    select coalesce(sum(${badgeCount}), 0)
    from participants join conversations on conversations.id = participants.conversation_id
    where participants.user_id = ${userId} and participants.org_id = ${sql.ref(orgIdColumn)}
      and participants.last_read_sequence_number < conversations.last_sequence_number
  )`;
}
