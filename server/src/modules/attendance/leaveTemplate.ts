import { sql } from 'kysely';
import { z } from 'zod';
import type { MemberContext } from '../../context.js';
import { InvalidFieldError, parseInput } from '../../http/errors.js';
import type { BuiltInTemplate } from '../approvals/builtInTemplates.js';
import type { ApprovalRequest } from '../approvals/requestSchemas.js';
import { writeAuditEntry } from '../audit/service.js';
import { publishDayChange } from './changes.js';
import { leavePortionSchema } from './checkInSchemas.js';
import { lockMemberDays, reevaluateCheckIns } from './checkInStore.js';
import { countDates, dateSchema, listDates } from './dates.js';
import { describeDate } from './descriptions.js';

const MAX_LEAVE_DAYS = 366;

const leaveRequestSchema = z.object({
  values: z.object({ startDate: dateSchema, endDate: dateSchema, portion: leavePortionSchema }),
});

function validateLeave(_context: MemberContext, values: ApprovalRequest['values']): void {
  const dayCount = countDates(parseInput(leaveRequestSchema, { values }).values);
  if (dayCount < 1 || dayCount > MAX_LEAVE_DAYS) {
    throw new InvalidFieldError(
      'values.endDate',
      'leave_range_invalid',
      `Expected 1 to ${MAX_LEAVE_DAYS} days from startDate, received ${dayCount}`,
    );
  }
}

async function applyLeave(context: MemberContext, request: ApprovalRequest): Promise<void> {
  const { orgId, requesterId: userId, requester } = request;
  const { portion, ...range } = leaveRequestSchema.parse(request).values;
  await lockMemberDays(context, userId);

  await context.db
    .insertInto('leaveDays')
    .values(listDates(range).map((date) => ({ orgId, userId, date, portion })))
    .onConflict((conflict) =>
      // Any two different portions add up to the whole day.
      conflict
        .columns(['orgId', 'userId', 'date'])
        .doUpdateSet({ portion: 'full' })
        .where(sql<boolean>`leave_days.portion <> excluded.portion`),
    )
    .execute();
  await reevaluateCheckIns(context, userId, range);

  const startDate = describeDate(range.startDate);
  const endDate = describeDate(range.endDate);
  await writeAuditEntry(context, {
    category: 'attendance',
    action: 'leave_approved',
    recordId: request.id,
    summary: {
      en: `Approved leave for ${requester.displayName} from ${startDate.en} to ${endDate.en}`,
      zh: `批准了${requester.displayName}从${startDate.zh}至${endDate.zh}的请假`,
    },
  });
  await publishDayChange(context, userId);
}

export const leaveTemplate: BuiltInTemplate = {
  kind: 'leave',
  name: { en: 'Leave', zh: '请假' },
  isHrFeature: true,
  fields: [
    { key: 'startDate', type: 'date', label: { en: 'First day', zh: '开始日期' } },
    { key: 'endDate', type: 'date', label: { en: 'Last day', zh: '结束日期' } },
    {
      key: 'portion',
      type: 'choice',
      label: { en: 'Time off each day', zh: '每天请假时段' },
      options: {
        full: { en: 'Whole day', zh: '全天' },
        morning: { en: 'Morning (first half)', zh: '上午（前半天）' },
        afternoon: { en: 'Afternoon (second half)', zh: '下午（后半天）' },
      },
    },
    { key: 'reason', type: 'text', label: { en: 'Reason', zh: '事由' }, isRequired: false },
  ],
  validateValues: validateLeave,
  applyRequest: applyLeave,
};
