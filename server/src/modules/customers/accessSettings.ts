import type { MemberContext } from '../../context.js';
import { writeAuditEntry } from '../audit/service.js';
import { publishOrgChange, requireActiveMembers } from '../members/service.js';
import { lockOrgAsAdmin } from '../orgs/orgLock.js';
import { getOrgTerms } from '../orgs/terms.js';
import type { BookAccess, NewBookAccess } from './schemas.js';

export async function getBookAccess({ db, orgId }: MemberContext): Promise<BookAccess> {
  const limitedBook = await db
    .selectFrom('limitedCustomerBooks')
    .select('orgId')
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  const members = await db
    .selectFrom('customerBookMembers')
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'displayName', 'avatarUrl'])
    .where('orgId', '=', orgId)
    .orderBy('displayName')
    .execute();
  return { isLimited: limitedBook !== undefined, members };
}

async function limitBook(context: MemberContext, memberIds: string[]): Promise<void> {
  const { db, orgId } = context;
  const memberCount = memberIds.length;
  await requireActiveMembers(context, memberIds);
  await db.insertInto('limitedCustomerBooks').values({ orgId }).execute();
  if (memberCount > 0) {
    const rows = memberIds.map((userId) => ({ orgId, userId }));
    await db.insertInto('customerBookMembers').values(rows).execute();
  }

  const terms = getOrgTerms(context);
  const memberNoun = memberCount === 1 ? 'member' : 'members';
  await writeAuditEntry(context, {
    category: 'organization',
    action: 'customer_book_limited',
    summary: {
      en: `Limited the ${terms.customerBook.en} to admins and ${memberCount} chosen ${memberNoun}`,
      zh: `将${terms.customerBook.zh}限定为管理员和 ${memberCount} 位指定成员可见`,
    },
  });
}

export async function setBookAccess(
  callerContext: MemberContext,
  { isLimited, memberIds }: NewBookAccess,
): Promise<BookAccess> {
  const context = await lockOrgAsAdmin(callerContext);
  const { db, orgId } = context;
  // The deletion cascades to the previously chosen members.
  const previousLimit = await db
    .deleteFrom('limitedCustomerBooks')
    .where('orgId', '=', orgId)
    .returning('orgId')
    .executeTakeFirst();

  if (isLimited) {
    await limitBook(context, [...new Set(memberIds)]);
  } else if (previousLimit) {
    const terms = getOrgTerms(context);
    await writeAuditEntry(context, {
      category: 'organization',
      action: 'customer_book_opened',
      summary: {
        en: `Opened the ${terms.customerBook.en} to all members`,
        zh: `向所有成员开放了${terms.customerBook.zh}`,
      },
    });
  }
  await publishOrgChange(context, { orgId, resource: 'customers', id: orgId });
  return getBookAccess(context);
}
