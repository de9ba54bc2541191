import type { MemberContext } from '../../context.js';
import { fetchPage } from '../../db/pagination.js';
import type { Page } from '../../http/schemas.js';
import type { LocalizedText } from '../../language.js';
import { publishOrgChange } from '../members/service.js';
import { selectUserSummary } from '../users/queries.js';
import type { AuditEntry, AuditListQuery } from './schemas.js';

export interface NewAuditEntry {
  category: AuditEntry['category'];
  /** A stable identifier, such as `role_changed`. */
  action: string;
  recordId?: string;
  /** What the caller did, without their name: "Made Leo Martin an editor". */
  summary: LocalizedText;
}

export function listAuditEntries(
  { db, orgId }: MemberContext,
  listQuery: AuditListQuery,
): Promise<Page<AuditEntry>> {
  const { category, actorId } = listQuery;
  const query = db
    .selectFrom('auditEntries')
    .select(['id', 'actorId', 'category', 'action', 'recordId', 'summary', 'createdAt'])
    .select(selectUserSummary('actorId').as('actor'))
    .where((row) => row.and({ orgId, category, actorId }))
    .$narrowType<Pick<AuditEntry, 'category' | 'summary'>>();
  return fetchPage(query, listQuery, { keys: ['createdAt', 'id'], direction: 'desc' });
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
