import { sql } from 'kysely';
import type { UserContext } from '../../context.js';
import { fetchPage } from '../../db/pagination.js';
import type { Page, PageQuery } from '../../http/schemas.js';
import { selectOwnEventSummaries } from '../events/queries.js';
import type { EventSummary } from '../events/schemas.js';

const REMINDER_TIME = sql`events.start_at - make_interval(mins => remind_minutes)`;

/** Lists the caller's unfinished events that have a reminder, in all their orgs, by reminder time. */
export function listReminderEvents(
  context: UserContext,
  pageQuery: PageQuery,
): Promise<Page<EventSummary>> {
  const activeOrgIds = context.db
    .selectFrom('memberships')
    .select('orgId')
    .where('userId', '=', context.userId)
    .where('status', '=', 'active');
  const query = selectOwnEventSummaries(context)
    .where('eventParticipants.orgId', 'in', activeOrgIds)
    .where('eventParticipants.endAt', '>', context.clock.now().toISOString())
    .where('response', '<>', 'declined')
    .where('remindMinutes', 'is not', null);
  return fetchPage(query, pageQuery, { keys: [REMINDER_TIME, 'events.id'], direction: 'asc' });
}
