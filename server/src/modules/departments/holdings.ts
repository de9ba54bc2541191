import type { MemberContext } from '../../context.js';
import { summarizeHolding, type Departure, type Holding } from '../members/holdings.js';

export async function listDepartmentHoldings(
  { db, orgId }: MemberContext,
  headId: string,
): Promise<Holding[]> {
  const departments = await db
    .selectFrom('departments')
    .select('name')
    .where((row) => row.and({ orgId, headId }))
    .execute();
  return [summarizeHolding('departments', departments)];
}

export async function transferDepartments(
  { db, orgId }: MemberContext,
  { userId, successorId }: Departure,
): Promise<void> {
  await db
    .updateTable('departments')
    .set({ headId: successorId })
    .where((row) => row.and({ orgId, headId: userId }))
    .execute();
}
