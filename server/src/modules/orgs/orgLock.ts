import type { MemberContext } from '../../context.js';
import { requireMemberContext } from '../../http/authorization.js';
import { ForbiddenError } from '../../http/errors.js';

/**
 * Serializes changes to an org's settings, memberships and departments. Returns the caller's
 * context as of the lock, since a concurrent change may have replaced the role or the owner.
 */
export async function lockOrg(context: MemberContext): Promise<MemberContext> {
  await context.db
    .selectFrom('orgs')
    .select('id')
    .where('id', '=', context.orgId)
    .forNoKeyUpdate()
    .execute();
  const lockedContext = await requireMemberContext(context, context.orgId);
  for (const module of context.modules) await module.beforeOrgChange?.(lockedContext);
  return lockedContext;
}

export async function lockOrgAsAdmin(context: MemberContext): Promise<MemberContext> {
  const lockedContext = await lockOrg(context);
  if (lockedContext.role !== 'admin') {
    throw new ForbiddenError(
      'role_required',
      `Expected role "admin", found "${lockedContext.role}"`,
    );
  }
  return lockedContext;
}

export async function lockOrgAsOwner(context: MemberContext): Promise<MemberContext> {
  const lockedContext = await lockOrg(context);
  if (lockedContext.org.ownerId !== context.userId) {
    throw new ForbiddenError('role_required', `The caller does not own org ${context.orgId}`);
  }
  return lockedContext;
}

/**
 * Keeps the org's currency and memberships unchanged until commit, so that nothing is left
 * pending for someone who is leaving. It conflicts with `lockOrg`, but not with itself.
 */
export async function lockOrgForShare(context: MemberContext): Promise<MemberContext> {
  const { db, orgId } = context;
  await db.selectFrom('orgs').select('id').where('id', '=', orgId).forShare().execute();
  return requireMemberContext(context, orgId);
}
