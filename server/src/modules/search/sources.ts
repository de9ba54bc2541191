import { sql, type Expression } from 'kysely';
import type { MemberContext } from '../../context.js';
import { matchesSearchText } from '../../db/expressions.js';
import { formatJsonTimestamp } from '../../db/jsonTimestamp.js';
import type { Page } from '../../http/schemas.js';
import { selectReadableRequests } from '../approvals/requestQueries.js';
import { selectReadableArticles } from '../articles/queries.js';
import { selectChatTitle, selectSearchableMessages } from '../chat/messageSearch.js';
import { selectReadablePosts } from '../circles/queries.js';
import { selectCustomers } from '../customers/queries.js';
import { selectReadableEvents } from '../events/queries.js';
import { selectReadableFileItems } from '../fileItems/queries.js';
import { fetchFileMatches } from '../fileItems/search.js';
import { DIRECTORY_ORDER, selectMatchingMemberships, selectMembers } from '../members/service.js';
import { selectOwnNotes } from '../notes/queries.js';
import { selectReadableTasks } from '../tasks/queries.js';
import { fetchHits, type SearchHit } from './hits.js';
import type { SearchType, TypeSearchQuery } from './schemas.js';

type SearchSource = (context: MemberContext, query: TypeSearchQuery) => Promise<Page<SearchHit>>;

function matchesQuery({ searchText }: TypeSearchQuery): Expression<boolean> {
  return matchesSearchText('searchText', searchText);
}

/** Each source starts from its module's query of readable records, so it shows what a list would. */
export const SEARCH_SOURCES: Record<SearchType, SearchSource> = {
  members: (context, query) =>
    fetchHits(
      selectMembers(context, selectMatchingMemberships(context, { ...query, status: 'active' })),
      query,
      {
        title: sql`display_name`,
        text: sql`position`,
        personColumn: 'userId',
        path: sql`'members/' || id`,
        order: DIRECTORY_ORDER,
      },
    ),
  messages: (context, query) =>
    fetchHits(
      selectSearchableMessages(context, query.conversationId).where(matchesQuery(query)),
      query,
      {
        title: selectChatTitle(context),
        text: sql`join_message_text(text, attachment, card)`,
        personColumn: 'senderId',
        at: sql.ref('sentAt'),
        path: sql`concat('conversations/', messages.conversation_id, '?sequenceNumber=', sequence_number)`,
      },
    ),
  tasks: (context, query) =>
    fetchHits(selectReadableTasks(context).where(matchesQuery(query)), query, {
      title: sql`title`,
      text: sql`description`,
      at: sql.ref('createdAt'),
      path: sql`'tasks/' || id`,
    }),
  approvals: (context, query) =>
    fetchHits(selectReadableRequests(context).where(matchesQuery(query)), query, {
      title: sql`template_name`,
      text: sql`join_text_fields(fields, field_values)`,
      personColumn: 'requesterId',
      at: sql.ref('createdAt'),
      path: sql`'approval-requests/' || id`,
    }),
  articles: (context, query) =>
    fetchHits(selectReadableArticles(context).where(matchesQuery(query)), query, {
      title: sql`title`,
      text: sql`body_text`,
      at: sql.ref('updatedAt'),
      path: sql`'articles/' || id`,
    }),
  posts: (context, query) =>
    fetchHits(selectReadablePosts(context).where(matchesQuery(query)), query, {
      title: sql`(select display_name from users where id = author_id)`,
      text: sql`text`,
      personColumn: 'authorId',
      at: sql.ref('createdAt'),
      path: sql`'circle-posts/' || id`,
    }),
  async files(context, query) {
    const files = selectReadableFileItems(context).where('isFolder', '=', false);
    const { items, nextCursor } = await fetchFileMatches(context, files, query);
    const hits = items.map(({ id, name, chunkText, updatedAt }) => ({
      id,
      title: name,
      text: chunkText ?? '',
      person: null,
      at: updatedAt,
      path: `file-items/${id}`,
    }));
    return { items: hits, nextCursor };
  },
  customers: (context, query) =>
    fetchHits(selectCustomers(context, query.searchText), query, {
      title: sql`name`,
      text: sql`concat_ws(' · ', company, phone, email)`,
      path: sql`'customers/' || id`,
      order: { keys: ['sortName', 'id'], direction: 'asc' },
    }),
  events: (context, query) =>
    fetchHits(selectReadableEvents(context).where(matchesQuery(query)), query, {
      title: sql`title`,
      text: sql`location`,
      at: sql`coalesce(start_date::text, ${formatJsonTimestamp('events.startAt')})`,
      path: sql`'events/' || id`,
      // Nearest first, so that a long series does not lead with its last occurrence.
      order: {
        keys: [
          sql`abs(extract(epoch from events.start_at - ${context.clock.now()}::timestamptz::date))`,
          'id',
        ],
        direction: 'asc',
      },
    }),
  notes: (context, query) =>
    fetchHits(selectOwnNotes(context).where(matchesQuery(query)), query, {
      title: sql`title`,
      text: sql`body`,
      at: sql.ref('updatedAt'),
      path: sql`'notes/' || id`,
    }),
};
