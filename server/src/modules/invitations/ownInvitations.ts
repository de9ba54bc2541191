import type { SelectQueryBuilder } from 'kysely';
import type { UserContext } from '../../context.js';
import type { DB } from '../../db/generated.js';
import { fetchPage } from '../../db/pagination.js';
import { NotFoundError } from '../../http/errors.js';
import type { Page, PageQuery } from '../../http/schemas.js';
import { publishResourceChange } from '../../realtime/resourceChanges.js';
import { lockOrgRow } from '../orgs/orgLock.js';
import type { Org } from '../orgs/schemas.js';
import { admitCaller } from '../orgs/service.js';
import { matchesRecipient } from './redemption.js';
import type { OwnInvitation } from './schemas.js';
import { DEPARTMENT_NAME } from './service.js';

/** Excludes every org in which the caller has a membership, so a former member cannot return. */
function selectOpenInvitations({
  db,
  userId,
}: UserContext): SelectQueryBuilder<DB, 'invitations', object> {
  const ownOrgIds = db.selectFrom('memberships').select('orgId').where('userId', '=', userId);
  return db
    .selectFrom('invitations')
    .where(matchesRecipient(userId))
    .where('declinedAt', 'is', null)
    .where('orgId', 'not in', ownOrgIds);
}

/** Lists one invitation per org. */
export function listOwnInvitations(
  context: UserContext,
  pageQuery: PageQuery,
): Promise<Page<OwnInvitation>> {
  const query = selectOpenInvitations(context)
    .innerJoin('orgs', 'orgs.id', 'invitations.orgId')
    .distinctOn('orgId')
    .select(['invitations.id', 'position', 'orgs.name as orgName', 'orgs.type as orgType'])
    .select(DEPARTMENT_NAME.as('departmentName'));
  return fetchPage(query, pageQuery, { keys: ['orgId'], direction: 'asc' });
}

async function getInvitingOrgId(context: UserContext, invitationId: string): Promise<string> {
  const { orgId } = await selectOpenInvitations(context)
    .select('orgId')
    .where('id', '=', invitationId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Invitation', invitationId));
  return orgId;
}

export async function acceptInvitation(context: UserContext, invitationId: string): Promise<Org> {
  await lockOrgRow(context, await getInvitingOrgId(context, invitationId));
  // Read again, because the invitation may have been withdrawn before the lock was granted.
  return admitCaller(context, await getInvitingOrgId(context, invitationId));
}

/** Changes nothing that an admin can see, since that would reveal the caller's account. */
export async function declineInvitation(context: UserContext, invitationId: string): Promise<void> {
  const { db, userId } = context;
  await db
    .updateTable('invitations')
    .set({ declinedAt: context.clock.now() })
    .where('orgId', '=', await getInvitingOrgId(context, invitationId))
    .where(matchesRecipient(userId))
    .execute();
  publishResourceChange(context, [userId], {
    orgId: null,
    resource: 'own-invitations',
    id: invitationId,
  });
}
