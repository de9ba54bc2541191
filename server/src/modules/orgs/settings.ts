import type { MemberContext } from '../../context.js';
import { ConflictError, InvalidFieldError } from '../../http/errors.js';
import { writeAuditEntry } from '../audit/service.js';
import { requirePhotos, setMediaReferences } from '../media/service.js';
import { publishOrgChange } from '../members/service.js';
import { generateInviteCode } from './inviteCodes.js';
import { lockOrgAsAdmin, lockOrgAsOwner } from './orgLock.js';
import type { Org, OrgChanges } from './schemas.js';
import { getOrg } from './service.js';
import { getOrgTerms } from './terms.js';

async function requireNoRecordedAmounts(context: MemberContext): Promise<void> {
  for (const module of context.modules) {
    if (await module.hasRecordedAmounts?.(context)) {
      throw new ConflictError(
        'currency_locked',
        `currencyCode cannot change: amounts are recorded in ${context.org.currencyCode}`,
      );
    }
  }
}

export async function updateOrg(callerContext: MemberContext, changes: OrgChanges): Promise<Org> {
  const context = await lockOrgAsAdmin(callerContext);
  const { orgId } = context;
  if (changes.currencyCode && changes.currencyCode !== context.org.currencyCode) {
    await requireNoRecordedAmounts(context);
  }
  if (changes.logoUrl !== undefined) {
    const urls = changes.logoUrl ? [changes.logoUrl] : [];
    requirePhotos(
      'logoUrl',
      await setMediaReferences(context, { orgId, resource: 'orgs', id: orgId }, urls),
    );
  }

  await context.db
    .updateTable('orgs')
    .set({ id: orgId, ...changes })
    .where('id', '=', orgId)
    .execute();
  const terms = getOrgTerms(context);
  await writeAuditEntry(context, {
    category: 'organization',
    action: 'settings_changed',
    summary: { en: `Changed the ${terms.org.en}’s details`, zh: `修改了${terms.org.zh}信息` },
  });
  await publishOrgChange(context, { orgId, resource: 'orgs', id: orgId });
  return getOrg(context, orgId);
}

export async function replaceInviteCode(context: MemberContext): Promise<void> {
  const { orgId } = context;
  await context.db
    .updateTable('orgs')
    .set({ inviteCode: generateInviteCode() })
    .where('id', '=', orgId)
    .execute();
  await writeAuditEntry(context, {
    category: 'organization',
    action: 'invite_code_replaced',
    summary: { en: 'Replaced the invite code', zh: '更换了邀请码' },
  });
  await publishOrgChange(context, { orgId, resource: 'orgs', id: orgId }, ['admin']);
}

export async function deleteOrg(callerContext: MemberContext, name: string): Promise<void> {
  const context = await lockOrgAsOwner(callerContext);
  const { orgId } = context;
  if (name !== context.org.name) {
    throw new InvalidFieldError(
      'name',
      'org_name_mismatch',
      'Expected the current name of the org',
    );
  }

  // The recipients are read before the cascade deletes their memberships.
  await publishOrgChange(context, { orgId, resource: 'orgs', id: orgId });
  await context.db.deleteFrom('orgs').where('id', '=', orgId).execute();
}
