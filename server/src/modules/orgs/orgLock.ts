import type { MemberContext, ServerContext } from '../../context.js';
import { requireAccessLevel } from '../../http/accessLevels.js';
import { requireMemberContext } from '../../http/authorization.js';

/** The lock of `lockOrg`, for a caller who is not a member yet. */
export async function lockOrgRow({ db }: ServerContext, orgId: string): Promise<void> {
  await db.selectFrom('orgs').select('id').where('id', '=', orgId).forNoKeyUpdate().execute();
}

/**
 * Serializes changes to an org's settings, memberships and departments. Returns the caller's
 * context as of the lock, since a concurrent change may have replaced the role or the owner.
 */
export async function lockOrg(context: MemberContext): Promise<MemberContext> {
  await lockOrgRow(context, context.orgId);
  const lockedContext = await requireMemberContext(context, context.orgId);
  for (const module of context.modules) await module.beforeOrgChange?.(lockedContext);
  return lockedContext;
}

export async function lockOrgAsAdmin(context: MemberContext): Promise<MemberContext> {
  const lockedContext = await lockOrg(context);
  requireAccessLevel(lockedContext, 'admin');
  return lockedContext;
}

export async function lockOrgAsOwner(context: MemberContext): Promise<MemberContext> {
  const lockedContext = await lockOrg(context);
  requireAccessLevel(lockedContext, 'owner');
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
