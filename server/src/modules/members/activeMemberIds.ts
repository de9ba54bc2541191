import type { ServerContext } from '../../context.js';
import { matchesAnyId } from '../../db/expressions.js';

/** Returns those of `userIds` who are active members of the org, each once. */
export async function filterActiveMemberIds(
  { db }: ServerContext,
  orgId: string,
  userIds: string[],
): Promise<string[]> {
  const rows = await db
    .selectFrom('memberships')
    .select('userId')
    .where('orgId', '=', orgId)
    .where('status', '=', 'active')
    .where(matchesAnyId('userId', userIds))
    .execute();
  return rows.map((row) => row.userId);
}
