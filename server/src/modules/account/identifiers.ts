import type { UserContext } from '../../context.js';
import { listMemberContexts } from '../../http/authorization.js';
import { ConflictError } from '../../http/errors.js';
import { publishResourceChange } from '../../realtime/resourceChanges.js';
import type { Identifier } from '../auth/identifiers.js';
import { redeemInvitations } from '../invitations/redemption.js';
import { refreshMemberProfiles } from '../members/service.js';
import type { User } from '../users/schemas.js';

/** Replaces the caller's email address or phone number by one that a code has verified. */
export async function setIdentifier(
  context: UserContext,
  { type, value }: Identifier,
): Promise<User> {
  const { db, userId } = context;
  const otherUser = await db
    .selectFrom('users')
    .select('id')
    .where(type, '=', value)
    .where('id', '<>', userId)
    .executeTakeFirst();
  if (otherUser) throw new ConflictError('identifier_taken', `Another account has this ${type}`);

  const user = await db
    .updateTable('users')
    .set({ [type]: value })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
  for (const memberContext of await listMemberContexts(context)) {
    await redeemInvitations(memberContext);
  }
  await refreshMemberProfiles(context, userId);
  publishResourceChange(context, [userId], { orgId: null, resource: 'me', id: userId });
  return user;
}
