import { sql } from 'kysely';
import type { MemberContext } from '../../context.js';
import { lockOrgForShare } from '../orgs/orgLock.js';

/**
 * Serializes writes of phone numbers and owners until commit, so that overlapping imports cannot
 * deadlock and a chosen owner cannot leave. Returns the caller's context as of the lock.
 */
export async function lockCustomerBook(callerContext: MemberContext): Promise<MemberContext> {
  const context = await lockOrgForShare(callerContext);
  const lockName = `customers:${context.orgId}`;
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(context.db);
  return context;
}
