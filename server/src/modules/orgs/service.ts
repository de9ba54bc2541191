import { sql, type SelectQueryBuilder } from 'kysely';
import type { UserContext } from '../../context.js';
import type { DB } from '../../db/generated.js';
import { fetchPage } from '../../db/pagination.js';
import { findMemberContext, requireMemberContext } from '../../http/authorization.js';
import { ForbiddenError, HttpError } from '../../http/errors.js';
import type { RateLimit } from '../../http/rateLimiter.js';
import type { Page, PageQuery } from '../../http/schemas.js';
import { selectOrgUnreadCount } from '../chat/unreadCounts.js';
import { redeemInvitations } from '../invitations/redemption.js';
import { addMember } from '../members/service.js';
import { generateInviteCode } from './inviteCodes.js';
import { lockOrgRow } from './orgLock.js';
import type { NewOrg, Org } from './schemas.js';

const WRONG_CODE_LIMIT: RateLimit = {
  name: 'wrong_invite_codes',
  maxCount: 10,
  windowSeconds: 600,
};

function selectOwnOrgs(context: UserContext): SelectQueryBuilder<DB, 'orgs' | 'memberships', Org> {
  return context.db
    .selectFrom('orgs')
    .innerJoin('memberships', 'memberships.orgId', 'orgs.id')
    .select(['orgs.id', 'name', 'type', 'ownerId', 'createdAt', 'role'])
    .select(['logoUrl', 'timeZone', 'currencyCode', 'regionCode'])
    .select(sql<string | null>`case when role = 'admin' then invite_code end`.as('inviteCode'))
    .select(selectOrgUnreadCount('orgs.id', context.userId).as('unreadCount'))
    .where('memberships.userId', '=', context.userId)
    .where('memberships.status', '=', 'active');
}

export function listOrgs(context: UserContext, pageQuery: PageQuery): Promise<Page<Org>> {
  return fetchPage(selectOwnOrgs(context), pageQuery, {
    keys: ['memberships.joinedAt', 'orgs.id'],
    direction: 'asc',
  });
}

export function getOrg(context: UserContext, orgId: string): Promise<Org> {
  return selectOwnOrgs(context).where('orgs.id', '=', orgId).executeTakeFirstOrThrow();
}

export async function createOrg(context: UserContext, newOrg: NewOrg): Promise<Org> {
  const { id: orgId } = await context.db
    .insertInto('orgs')
    .values({
      ...newOrg,
      inviteCode: generateInviteCode(),
      ownerId: context.userId,
      createdAt: context.clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await addMember(context, { orgId, userId: context.userId, role: 'admin' });

  const memberContext = await requireMemberContext(context, orgId);
  for (const module of context.modules) await module.onOrgCreated?.(memberContext);
  return getOrg(context, orgId);
}

/** Makes the caller a member. The org lock keeps a concurrent import from inviting them too. */
export async function admitCaller(context: UserContext, orgId: string): Promise<Org> {
  await lockOrgRow(context, orgId);
  await addMember(context, { orgId, userId: context.userId, role: 'member' });
  const memberContext = await findMemberContext(context, orgId);
  if (!memberContext) {
    throw new ForbiddenError(
      'membership_ended',
      'A former member needs an admin to reinstate them',
    );
  }
  await redeemInvitations(memberContext);
  return getOrg(context, orgId);
}

export async function joinOrg(context: UserContext, inviteCode: string): Promise<Org> {
  // Counted before the lookup and refunded on success, so that parallel guesses are limited too.
  await context.rateLimiter.consumeAttempt(WRONG_CODE_LIMIT, context.userId);
  const org = await context.db
    .selectFrom('orgs')
    .select('id')
    .where('inviteCode', '=', inviteCode)
    .executeTakeFirst();
  if (!org) {
    const detail = 'inviteCode matches no org';
    throw new HttpError({ status: 404, code: 'invite_code_invalid', detail });
  }
  await context.rateLimiter.refundAttempt(WRONG_CODE_LIMIT, context.userId);
  return admitCaller(context, org.id);
}
