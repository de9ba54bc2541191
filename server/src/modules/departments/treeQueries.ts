import { sql, type RawBuilder } from 'kysely';
import type { MemberContext } from '../../context.js';

interface TreeNode {
  id: string;
  headId: string | null;
}

/** Returns the department and its ancestors, nearest first. Empty for an id outside the org. */
export async function listAncestorPath(
  { db, orgId }: MemberContext,
  departmentId: string,
): Promise<TreeNode[]> {
  const { rows } = await sql<TreeNode>`
    with recursive path as (
      select id, parent_id, head_id, 1 as level
      from departments where org_id = ${orgId} and id = ${departmentId}
      union all
      select parent.id, parent.parent_id, parent.head_id, path.level + 1
      from path join departments as parent on parent.id = path.parent_id
    )
    select id, head_id from path order by level
  `.execute(db);
  return rows;
}

function selectSubtree(orgId: string, departmentId: string): RawBuilder<unknown> {
  return sql`(
    with recursive subtree as (
      select id, 1 as level from departments where org_id = ${orgId} and id = ${departmentId}
      union all
      select child.id, subtree.level + 1
      from subtree join departments as child on child.org_id = ${orgId} and child.parent_id = subtree.id
    )
    select id, level from subtree
  ) as subtree`;
}

/** Tests whether `column` holds the id of the department or of one of its descendants. */
export function matchesSubtree(
  { orgId }: MemberContext,
  column: string,
  departmentId: string,
): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(array(select id from ${selectSubtree(orgId, departmentId)}))`;
}

/** Returns 1 for a department without sub-departments. */
export async function getSubtreeHeight(
  { db, orgId }: MemberContext,
  departmentId: string,
): Promise<number> {
  const { height } = await db
    .selectNoFrom(
      sql<number>`(select max(level) from ${selectSubtree(orgId, departmentId)})`.as('height'),
    )
    .executeTakeFirstOrThrow();
  return height;
}
