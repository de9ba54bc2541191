import type { MemberContext } from '../../context.js';
import { publishResourceChange } from '../../realtime/resourceChanges.js';
import { listMemberIds } from '../members/service.js';
import { notifyUsers } from '../notifications/service.js';
import { publishPostChange } from './posts.js';
import { getPostRow } from './queries.js';

/** Notifies the admins once per reporter, without naming the reporter. */
export async function reportPost(context: MemberContext, postId: string): Promise<void> {
  const { orgId, userId: reporterId } = context;
  await getPostRow(context, postId, { isLocked: true });
  const insertedRow = await context.db
    .insertInto('circleReports')
    .values({ orgId, postId, reporterId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('postId')
    .executeTakeFirst();
  if (!insertedRow) return;

  const adminIds = await listMemberIds(context, orgId, ['admin']);
  await notifyUsers(context, {
    orgId,
    userIds: adminIds.filter((userId) => userId !== reporterId),
    category: 'circles',
    title: { en: 'A post was reported', zh: '有一条动态被举报' },
    body: { en: 'Review it, then keep or delete it.', zh: '请查看后决定保留或删除。' },
    path: `circle-posts/${postId}`,
  });
  publishResourceChange(context, [...adminIds, reporterId], {
    orgId,
    resource: 'circle-posts',
    id: postId,
  });
}

export async function dismissReports(context: MemberContext, postId: string): Promise<void> {
  await getPostRow(context, postId);
  await context.db.deleteFrom('circleReports').where('postId', '=', postId).execute();
  await publishPostChange(context, postId);
}
