import { sql, type RawBuilder } from 'kysely';
import type { MemberContext } from '../../context.js';
import { countRows } from '../../db/pagination.js';
import { writeAuditEntry } from '../audit/service.js';
import { selectMemberships, updateMembership } from '../members/service.js';
import { lockOrg } from '../orgs/orgLock.js';
import { selectInvitations } from './service.js';

/** Tests whether a row of `invitations` has the user's verified email address or phone number. */
export function matchesRecipient(userId: string): RawBuilder<boolean> {
  return sql`(
    invitations.email = (select email from users where id = ${userId})
    or invitations.phone = (select phone from users where id = ${userId})
  )`;
}

/**
 * Deletes the caller's invitations to their org, declined ones included, and copies their values
 * to the membership's columns that still have the default.
 */
export async function redeemInvitations(callerContext: MemberContext): Promise<void> {
  const { userId } = callerContext;
  const ownInvitations = selectInvitations(callerContext).where(matchesRecipient(userId));
  if ((await countRows(ownInvitations)) === 0) return;

  const context = await lockOrg(callerContext);
  for (const invitation of await ownInvitations.orderBy('createdAt', 'desc').execute()) {
    const membership = await selectMemberships(context)
      .selectAll()
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow();
    await updateMembership(context, userId, {
      departmentId: membership.departmentId ?? invitation.departmentId,
      position: membership.position ?? invitation.position,
      hireDate: membership.hireDate ?? invitation.hireDate,
      employmentType: membership.employmentType === 'full' ? invitation.employmentType : undefined,
      isOnProbation: membership.isOnProbation || invitation.isOnProbation,
    });
    await context.db.deleteFrom('invitations').where('id', '=', invitation.id).execute();
    await writeAuditEntry(context, {
      category: 'membership',
      action: 'invitation_accepted',
      recordId: userId,
      summary: {
        en: `Accepted the invitation for ${invitation.name}`,
        zh: `接受了对${invitation.name}的邀请`,
      },
    });
  }
}
