import { Readable } from 'node:stream';
import { JsonStreamStringify } from 'json-stream-stringify';
import type { MemberContext, UserContext } from '../../context.js';
import { runInTransaction } from '../../db/transaction.js';
import { listMemberContexts } from '../../http/authorization.js';
import { iterateInTimeSlices } from '../../timeSlices.js';
import { writeAuditEntry } from '../audit/service.js';
import { getMember } from '../members/service.js';
import { userSchema } from '../users/schemas.js';
import { getUser } from '../users/service.js';
import { listAccountSources, listOrgSources, type DataSources } from './personalDataSources.js';

async function* readOrgSections(memberContexts: MemberContext[]): AsyncIterable<object> {
  for (const context of memberContexts) {
    await runInTransaction(context, (transactionContext) =>
      writeAuditEntry(transactionContext, {
        category: 'export',
        action: 'personal_data_exported',
        summary: { en: 'Downloaded their own data', zh: '下载了自己的数据' },
      }),
    );
    const { role, departmentName, position, joinedAt } = await getMember(context, context.userId);
    const { name, currencyCode } = context.org;
    yield {
      name,
      currencyCode,
      role,
      departmentName,
      position,
      joinedAt,
      ...toStreams(listOrgSources(context)),
    };
  }
}

/** The serializer runs on microtasks, so without time slices a page would block the event loop. */
function toStreams(sources: DataSources): Record<string, Readable> {
  const entries = Object.entries(sources).map(
    ([name, rows]) => [name, Readable.from(iterateInTimeSlices(rows))] as const,
  );
  return Object.fromEntries(entries);
}

/** One JSON document. Rows are read a page at a time, as the stream is consumed. */
export async function createPersonalDataStream(context: UserContext): Promise<Readable> {
  const profile = userSchema.parse(await getUser(context, context.userId));
  const organizations = readOrgSections(await listMemberContexts(context));
  const sections = toStreams({ ...listAccountSources(context), organizations });
  return new JsonStreamStringify({ profile, ...sections }, undefined, 2);
}
