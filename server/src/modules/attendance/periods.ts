import { sql, type RawBuilder } from 'kysely';
import type { MemberContext } from '../../context.js';
import { matchesAnyId } from '../../db/expressions.js';
import { ASSIGNMENT_COLUMNS, selectAssignments, selectCurrentAssignments } from './assignments.js';
import { addDays, getToday, type DateRange } from './dates.js';
import type { RuleTerms } from './ruleSchemas.js';

export interface Period extends DateRange {
  id: string;
  timeZone: string;
  rules: RuleTerms[];
}

function selectCurrentRules(orgId: string): RawBuilder<string> {
  return sql`(
    select coalesce(jsonb_agg(jsonb_build_object(
      'id', id, 'name', name, 'startTime', start_time, 'endTime', end_time,
      'lat', lat, 'lng', lng, 'radiusM', radius_m, 'workingWeekdays', working_weekdays
    )), '[]')
    from attendance_rules where org_id = ${orgId}
  )`;
}

export async function openFirstPeriod({ db, orgId }: MemberContext): Promise<void> {
  await db
    .insertInto('attendancePeriods')
    .values({ orgId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/**
 * Ends the open period yesterday with a copy of the rules and assignments, so that the change that
 * follows leaves past days as they were. It writes at most once a day. Requires the org lock.
 */
export async function closePastPeriod(context: MemberContext): Promise<void> {
  const { db, orgId, org } = context;
  const today = getToday(context);
  const period = await db
    .selectFrom('attendancePeriods')
    .select(['id', 'startDate'])
    .where('orgId', '=', orgId)
    .where('endDate', 'is', null)
    .executeTakeFirst();
  if (!period || (period.startDate !== null && period.startDate >= today)) return;

  await sql`
    insert into attendance_assignments (${ASSIGNMENT_COLUMNS}) ${selectCurrentAssignments(orgId)}
  `.execute(db);
  await db
    .updateTable('attendancePeriods')
    .set({ endDate: addDays(today, -1), timeZone: org.timeZone, rules: selectCurrentRules(orgId) })
    .where('id', '=', period.id)
    .execute();
  await db.insertInto('attendancePeriods').values({ orgId, startDate: today }).execute();
}

/** Lists the periods that overlap `range`, clipped to it. `userIds` limits `rules` to theirs. */
export function listPeriods(
  { db, orgId, org }: MemberContext,
  { startDate, endDate }: DateRange,
  userIds?: string[],
): Promise<Period[]> {
  const isRuleIncluded = userIds
    ? sql`(rule ->> 'id')::uuid = any(array(
        select rule_id from ${selectAssignments(orgId)} as assignment
        where period_id = attendance_periods.id and ${matchesAnyId('userId', userIds)}
      ))`
    : sql`true`;
  const rules = sql<RuleTerms[]>`(
    select coalesce(jsonb_agg(rule), '[]')
    from jsonb_array_elements(coalesce(rules, ${selectCurrentRules(orgId)})) as rule
    where ${isRuleIncluded}
  )`;

  return db
    .selectFrom('attendancePeriods')
    .select([
      'id',
      sql<string>`greatest(start_date, ${startDate})`.as('startDate'),
      sql<string>`least(end_date, ${endDate})`.as('endDate'),
      sql<string>`coalesce(time_zone, ${org.timeZone})`.as('timeZone'),
      rules.as('rules'),
    ])
    .where('orgId', '=', orgId)
    .where(
      sql<boolean>`daterange(start_date, end_date, '[]') && daterange(${startDate}, ${endDate}, '[]')`,
    )
    .execute();
}
