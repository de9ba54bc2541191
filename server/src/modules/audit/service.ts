import type { MemberContext } from '../../context.js';
import type { LocalizedText } from '../../language.js';
import { publishOrgChange } from '../members/service.js';

export interface NewAuditEntry {
  category:
    'organization' | 'membership' | 'approvals' | 'attendance' | 'payroll' | 'website' | 'export';
  /** A stable identifier, such as `role_changed`. */
  action: string;
  recordId?: string;
  /** What the caller did, without their name: "Made Leo Martin an editor". */
  summary: LocalizedText;
}

/** Call it in the transaction of the change that it records. */
export async function writeAuditEntry(context: MemberContext, entry: NewAuditEntry): Promise<void> {
  const { orgId, userId: actorId } = context;
  const { id } = await context.db
    .insertInto('auditEntries')
    .values({ ...entry, orgId, actorId, createdAt: context.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await publishOrgChange(context, { orgId, resource: 'audit-entries', id }, ['admin']);
}
