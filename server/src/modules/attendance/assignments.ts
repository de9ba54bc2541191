import { sql, type RawBuilder } from 'kysely';

export const ASSIGNMENT_COLUMNS = sql`
  org_id, user_id, period_id, rule_id, department_id, expected_from, expected_until
`;

/**
 * Selects `ASSIGNMENT_COLUMNS` for the open period. A member has the rule of their department, or
 * else of its nearest ancestor that has one, or else the default rule.
 */
export function selectCurrentAssignments(orgId: string): RawBuilder<unknown> {
  return sql`
    select
      member.org_id, member.user_id, period.id as period_id,
      coalesce(department_rule.rule_id, default_rule.id) as rule_id, member.department_id,
      greatest(member.joined_at, default_rule.created_at) as expected_from,
      member.left_at as expected_until
    from memberships as member
    join attendance_periods as period on period.org_id = ${orgId} and period.end_date is null
    join attendance_rules as default_rule on default_rule.org_id = ${orgId} and is_default
    left join (
      with recursive inherited as (
        select department_id, rule_id from attendance_rule_departments where org_id = ${orgId}
        union all
        select child.id, inherited.rule_id
        from inherited
        join departments as child on child.org_id = ${orgId} and child.parent_id = department_id
        where child.id not in (
          select department_id from attendance_rule_departments where org_id = ${orgId}
        )
      )
      select * from inherited
    ) as department_rule using (department_id)
    -- One day before start_date in UTC is before the period's start in every time zone.
    where member.org_id = ${orgId}
      and (status = 'active' or left_at >= coalesce(period.start_date - 1, '-infinity'))
  `;
}

/** A subquery of the assignments in all periods, the open one included. */
export function selectAssignments(orgId: string): RawBuilder<unknown> {
  return sql`(
    select ${ASSIGNMENT_COLUMNS} from attendance_assignments where org_id = ${orgId}
    union all
    ${selectCurrentAssignments(orgId)}
  )`;
}
