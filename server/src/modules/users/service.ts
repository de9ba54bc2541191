import type { ServerContext, UserContext } from '../../context.js';
import { matchesAnyId } from '../../db/expressions.js';
import type { Language } from '../../language.js';
import { publishResourceChange } from '../../realtime/resourceChanges.js';
import type { Identifier } from '../auth/identifiers.js';
import { requirePhotos, setMediaReferences } from '../media/service.js';
import { refreshMemberProfiles } from '../members/service.js';
import type { ProfileChanges, User } from './schemas.js';

export function getUser({ db }: ServerContext, userId: string): Promise<User> {
  return db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
}

export function findOrCreateUser(
  { db, clock }: ServerContext,
  { type, value }: Identifier,
  language: Language,
): Promise<User> {
  // The update changes nothing; it makes `returning` yield the existing row.
  return db
    .insertInto('users')
    .values({ [type]: value, language, createdAt: clock.now() })
    .onConflict((conflict) => conflict.column(type).doUpdateSet({ [type]: value }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateProfile(context: UserContext, changes: ProfileChanges): Promise<User> {
  const { db, userId } = context;
  if (changes.avatarUrl !== undefined) {
    const urls = changes.avatarUrl ? [changes.avatarUrl] : [];
    const record = { orgId: null, resource: 'users', id: userId };
    requirePhotos('avatarUrl', await setMediaReferences(context, record, urls));
  }

  const user = await db
    .updateTable('users')
    .set({ id: userId, ...changes })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();

  if (changes.displayName !== undefined || changes.avatarUrl !== undefined) {
    await refreshMemberProfiles(context, userId);
  }
  publishResourceChange(context, [userId], { orgId: null, resource: 'me', id: userId });
  return user;
}

/** Former members count, since their past messages and records still show their avatar. */
export async function sharesOrgWithAnyUser(
  context: UserContext,
  userIds: string[],
): Promise<boolean> {
  const row = await context.db
    .selectFrom('memberships as own')
    .innerJoin('memberships as other', 'other.orgId', 'own.orgId')
    .select('own.orgId')
    .where('own.userId', '=', context.userId)
    .where('own.status', '=', 'active')
    .where(matchesAnyId('other.userId', userIds))
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
