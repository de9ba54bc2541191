import type { SelectQueryBuilder } from 'kysely';
import type { UserContext } from '../../context.js';
import type { DB } from '../../db/generated.js';
import { countRows, fetchPage } from '../../db/pagination.js';
import { NotFoundError } from '../../http/errors.js';
import type { Page, PageQuery } from '../../http/schemas.js';
import type { LocalizedText } from '../../language.js';
import { publishResourceChange } from '../../realtime/resourceChanges.js';
import type { Notification } from './schemas.js';

function selectOwnNotifications(
  context: UserContext,
): SelectQueryBuilder<DB, 'notifications' | 'orgs' | 'memberships', Notification> {
  return context.db
    .selectFrom('notifications')
    .innerJoin('orgs', 'orgs.id', 'notifications.orgId')
    .innerJoin('memberships', 'memberships.orgId', 'orgs.id')
    .selectAll('notifications')
    .select('orgs.name as orgName')
    .where('notifications.userId', '=', context.userId)
    .where('memberships.userId', '=', context.userId)
    .where('memberships.status', '=', 'active')
    .$narrowType<{ title: LocalizedText; body: LocalizedText }>();
}

function publishInboxChange(context: UserContext): void {
  const { userId } = context;
  publishResourceChange(context, [userId], { orgId: null, resource: 'notifications', id: userId });
}

export function listNotifications(
  context: UserContext,
  pageQuery: PageQuery,
): Promise<Page<Notification>> {
  return fetchPage(selectOwnNotifications(context), pageQuery, {
    keys: ['notifications.createdAt', 'notifications.id'],
    direction: 'desc',
  });
}

export function countUnreadNotifications(context: UserContext): Promise<number> {
  return countRows(selectOwnNotifications(context).where('isRead', '=', false));
}

export async function setNotificationRead(
  context: UserContext,
  notificationId: string,
  isRead: boolean,
): Promise<void> {
  await context.db
    .updateTable('notifications')
    .set({ isRead })
    .where('id', '=', notificationId)
    .where('userId', '=', context.userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new NotFoundError('Notification', notificationId));
  publishInboxChange(context);
}

/** `readUntil` keeps a request that was queued offline from marking newer entries. */
export async function markInboxRead(context: UserContext, readUntil: string): Promise<void> {
  await context.db
    .updateTable('notifications')
    .set({ isRead: true })
    .where('userId', '=', context.userId)
    .where('isRead', '=', false)
    .where('createdAt', '<=', readUntil)
    .execute();
  publishInboxChange(context);
}
