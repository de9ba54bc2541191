import { sql } from 'kysely';
import type { UserContext } from '../../context.js';
import { listMemberContexts, requireMemberContext } from '../../http/authorization.js';
import { ConflictError, UnauthorizedError } from '../../http/errors.js';
import type { LocalizedText } from '../../language.js';
import { parseIdentifier } from '../auth/identifiers.js';
import { consumeSignInCode, deleteChallenges } from '../auth/signInCodes.js';
import { signOutDevice, signOutOtherDevices } from '../devices/service.js';
import { expirePersonalMedia } from '../media/jobs.js';
import { leaveOrg } from '../members/administration.js';
import { deleteOrg } from '../orgs/settings.js';
import { getUser, updateProfile } from '../users/service.js';
import type { AccountDeletionPlan } from './schemas.js';

const DELETED_USER_NAME: LocalizedText = { en: 'Deleted user', zh: '已注销用户' };
const ERASED_TABLES = ['notes', 'notifications', 'notificationSettings'] as const;

export async function getDeletionPlan({ db, userId }: UserContext): Promise<AccountDeletionPlan> {
  const hasOtherMembers = sql<boolean>`exists (
    select from memberships where org_id = orgs.id and status = 'active' and user_id <> ${userId}
  )`;
  const ownedOrgs = await db
    .selectFrom('memberships')
    .innerJoin('orgs', 'orgs.id', 'memberships.orgId')
    .select(['id', 'name', 'type', 'logoUrl', hasOtherMembers.as('hasOtherMembers')])
    .where('userId', '=', userId)
    .where('ownerId', '=', userId)
    .orderBy('id')
    .execute();

  return {
    orgsToTransfer: ownedOrgs.filter((org) => org.hasOtherMembers),
    orgsToDelete: ownedOrgs.filter((org) => !org.hasOtherMembers),
  };
}

/** Call it outside of a transaction, so that a wrong code is counted. */
export async function consumeDeletionCode(context: UserContext, code: string): Promise<void> {
  const { email, phone } = await getUser(context, context.userId);
  const identifier = email ?? phone;
  if (!identifier) throw new UnauthorizedError();
  await consumeSignInCode(context, parseIdentifier(identifier), code);
}

async function endAllMemberships(context: UserContext): Promise<void> {
  const { orgsToTransfer, orgsToDelete } = await getDeletionPlan(context);
  if (orgsToTransfer.length > 0) {
    const orgIds = orgsToTransfer.map(({ id }) => id).join(', ');
    throw new ConflictError('ownership_transfer_required', `The caller still owns orgs ${orgIds}`);
  }

  for (const { id, name } of orgsToDelete) {
    await deleteOrg(await requireMemberContext(context, id), name);
  }
  for (const memberContext of await listMemberContexts(context)) await leaveOrg(memberContext);
}

/** The `users` row remains, without personal data, for the records that reference it. */
async function erasePersonalData(context: UserContext): Promise<void> {
  const { db, userId } = context;
  const { email, phone, language } = await getUser(context, userId);

  await updateProfile(context, {
    displayName: DELETED_USER_NAME[language],
    avatarUrl: null,
    timeZone: 'UTC',
  });
  await db
    .updateTable('users')
    .set({ email: null, phone: null })
    .where('id', '=', userId)
    .execute();
  await deleteChallenges(
    context,
    [email, phone].filter((identifier) => identifier !== null),
  );
  await expirePersonalMedia(context);
  for (const table of ERASED_TABLES) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }
}

export async function deleteAccount(context: UserContext): Promise<void> {
  await endAllMemberships(context);
  await erasePersonalData(context);
  await signOutOtherDevices(context);
  await signOutDevice(context, context.deviceId);
}
