import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { MemberContext } from '../../context.js';
import type { DB } from '../../db/generated.js';

/** The messages that the caller may read, in one conversation or in all. A recalled one is empty. */
export function selectSearchableMessages(
  { db, orgId, userId }: MemberContext,
  conversationId?: string,
): SelectQueryBuilder<DB, 'participants' | 'messages', object> {
  const query = db
    .selectFrom('participants')
    .innerJoin('messages', 'messages.conversationId', 'participants.conversationId')
    .where('participants.orgId', '=', orgId)
    .where('userId', '=', userId)
    .whereRef('sequenceNumber', '>=', 'firstSequenceNumber')
    .where('kind', '<>', 'notice');
  return conversationId ? query.where('participants.conversationId', '=', conversationId) : query;
}

/** For a row of `messages`: its group's title, or else the name of another participant. */
export function selectChatTitle({ userId }: MemberContext): RawBuilder<string> {
  return sql`coalesce(
    (select title from conversations where id = messages.conversation_id),
    (
      select display_name from participants as other join users on users.id = other.user_id
      where other.conversation_id = messages.conversation_id
      order by users.id = ${userId}, users.id <> sender_id limit 1
    )
  )`;
}
