import type { Request } from 'express';
import type { MemberContext, ServerContext, UserContext } from '../context.js';
import { authenticateToken } from '../modules/auth/sessions.js';
import { requireAccessLevel, requireHrFeatures } from './accessLevels.js';
import { ForbiddenError, parseInput } from './errors.js';
import type { Route } from './route.js';
import { orgParamsSchema } from './schemas.js';

/** Returns undefined unless the user is an active member of `orgId`. */
export async function findMemberContext(
  context: UserContext,
  orgId: string,
): Promise<MemberContext | undefined> {
  const row = await context.db
    .selectFrom('memberships')
    .innerJoin('orgs', 'orgs.id', 'memberships.orgId')
    .select(['role', 'name', 'type', 'ownerId', 'timeZone', 'currencyCode', 'regionCode'])
    .where('orgId', '=', orgId)
    .where('userId', '=', context.userId)
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (!row) return undefined;

  const { role, ...org } = row;
  return { ...context, orgId, role, org };
}

export async function requireMemberContext(
  context: UserContext,
  orgId: string,
): Promise<MemberContext> {
  const memberContext = await findMemberContext(context, orgId);
  if (!memberContext) {
    throw new ForbiddenError('not_a_member', `The caller is not an active member of org ${orgId}`);
  }
  return memberContext;
}

/** One context per org of the caller, ordered by `orgId` so that locks are taken in one order. */
export async function listMemberContexts(context: UserContext): Promise<MemberContext[]> {
  const memberships = await context.db
    .selectFrom('memberships')
    .select('orgId')
    .where('userId', '=', context.userId)
    .where('status', '=', 'active')
    .orderBy('orgId')
    .execute();
  return Promise.all(memberships.map(({ orgId }) => requireMemberContext(context, orgId)));
}

/** Returns the context for a route that is not public. */
export async function authorizeRequest(
  serverContext: ServerContext,
  route: Route,
  request: Request,
): Promise<UserContext> {
  const token = /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  const userContext = await authenticateToken(serverContext, token);
  if (route.access === 'user') return userContext;

  const { orgId } = parseInput(orgParamsSchema, request.params);
  const context = await requireMemberContext(userContext, orgId);
  requireAccessLevel(context, route.access);
  if (route.isHrFeature) requireHrFeatures(context);
  return context;
}
