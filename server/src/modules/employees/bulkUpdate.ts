import { sql, type Selectable } from 'kysely';
import type { MemberContext } from '../../context.js';
import type { Memberships } from '../../db/generated.js';

export type Employment = Pick<
  Selectable<Memberships>,
  'departmentId' | 'position' | 'hireDate' | 'employmentType' | 'isOnProbation'
>;

/** Checks no rule and publishes nothing. `context` must come from `lockOrgAsAdmin`. */
export async function updateEmployments(
  { db, orgId }: MemberContext,
  employments: (Employment & { userId: string })[],
): Promise<void> {
  await sql`
    update memberships set
      department_id = rows."departmentId",
      position = rows."position",
      hire_date = rows."hireDate",
      employment_type = rows."employmentType",
      is_on_probation = rows."isOnProbation"
    from json_to_recordset(${JSON.stringify(employments)}) as rows (
      "userId" uuid, "departmentId" uuid, "position" text, "hireDate" date,
      "employmentType" employment_type, "isOnProbation" boolean
    )
    where org_id = ${orgId} and user_id = rows."userId"
  `.execute(db);
}
