import type { MemberContext } from '../../context.js';
import { iterateRows } from '../../db/pagination.js';

/** Maps each department's id to the names from the root of the tree down to it. */
export async function loadDepartmentPaths({
  db,
  orgId,
}: MemberContext): Promise<Map<string, string[]>> {
  const query = db
    .selectFrom('departments')
    .select(['id', 'name', 'parentId'])
    .where('orgId', '=', orgId);
  const departments = new Map<string, { name: string; parentId: string | null }>();
  for await (const row of iterateRows(query, { keys: ['id'], direction: 'asc' })) {
    departments.set(row.id, row);
  }

  function buildPath(id: string | null): string[] {
    const department = id && departments.get(id);
    return department ? [...buildPath(department.parentId), department.name] : [];
  }
  return new Map([...departments.keys()].map((id) => [id, buildPath(id)]));
}
