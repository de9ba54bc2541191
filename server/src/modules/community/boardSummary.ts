import type { MemberContext } from '../../context.js';
import { countRows } from '../../db/pagination.js';
import { publishResourceChange } from '../../realtime/resourceChanges.js';
import { selectPosts } from './queries.js';
import type { BoardSummary } from './schemas.js';

export async function getBoardSummary(context: MemberContext): Promise<BoardSummary> {
  const { orgId, userId } = context;
  const readMark = await context.db
    .selectFrom('communityReadMarks')
    .select('lastReadAt')
    .where((row) => row.and({ orgId, userId }))
    .executeTakeFirst();

  const allPosts = selectPosts(context, orgId, 'all');
  const [newPostCount, unreviewedPostCount] = await Promise.all([
    countRows(readMark ? allPosts.where('createdAt', '>', readMark.lastReadAt) : allPosts),
    countRows(selectPosts(context, orgId, 'unreviewed')),
  ]);
  return { lastReadAt: readMark?.lastReadAt ?? null, newPostCount, unreviewedPostCount };
}

/** The mark only moves forward, and never past the current time. */
export async function advanceReadMark(context: MemberContext, readAt: string): Promise<void> {
  const { orgId, userId, clock } = context;
  const lastReadAt = new Date(Math.min(Date.parse(readAt), clock.now().getTime())).toISOString();
  await context.db
    .insertInto('communityReadMarks')
    .values({ orgId, userId, lastReadAt })
    .onConflict((conflict) =>
      conflict
        .columns(['orgId', 'userId'])
        .doUpdateSet({ lastReadAt })
        .where('communityReadMarks.lastReadAt', '<', lastReadAt),
    )
    .execute();
  publishResourceChange(context, [userId], { orgId, resource: 'community-board', id: orgId });
}
