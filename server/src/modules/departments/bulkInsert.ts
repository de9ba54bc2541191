import { sql } from 'kysely';
import type { MemberContext } from '../../context.js';
import type { Department } from './schemas.js';

/** Checks no rule and publishes nothing. `context` must come from `lockOrgAsAdmin`. */
export async function insertDepartments(
  { db, orgId }: MemberContext,
  departments: Pick<Department, 'id' | 'name' | 'parentId'>[],
): Promise<void> {
  await sql`
    insert into departments (org_id, id, name, parent_id)
    select ${orgId}::uuid, *
    from json_to_recordset(${JSON.stringify(departments)}) as rows (
      "id" uuid, "name" text, "parentId" uuid
    )
  `.execute(db);
}
