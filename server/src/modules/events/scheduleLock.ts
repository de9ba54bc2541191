import { sql } from 'kysely';
import type { MemberContext } from '../../context.js';

/**
 * Serializes writes to an org's events and rooms until commit. Without it, two overlapping bookings
 * would both pass the conflict check and could then deadlock on the exclusion constraint.
 */
export async function lockSchedule({ db, orgId }: MemberContext): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`schedule:${orgId}`}, 0))`.execute(db);
}
