import { z } from 'zod';
import { idSchema, pageQuerySchema, searchQuerySchema } from '../../http/schemas.js';
import { approvalRequestSchema } from '../approvals/requestSchemas.js';
import { memberParamsSchema } from '../members/schemas.js';
import { userSummarySchema } from '../users/schemas.js';
import { checkInKindSchema, checkInSchema, leavePortionSchema } from './checkInSchemas.js';
import { dateSchema, monthSchema } from './dates.js';
import { calendarExceptionSchema, ruleTermsSchema } from './ruleSchemas.js';

export const flagCountsSchema = z
  .object({
    missing: z.int(),
    outside: z.int(),
    incomplete: z.int(),
    late: z.int(),
    early: z.int(),
    unverified: z.int(),
    field: z.int(),
    leave: z.int(),
    normal: z.int(),
  })
  .meta({ id: 'AttendanceCounts' });
export type FlagCounts = z.infer<typeof flagCountsSchema>;

export const flagSchema = flagCountsSchema.keyof().meta({
  id: 'AttendanceFlag',
  description:
    '`missing` is a workday without any check-in, and `incomplete` one with only an In or an Out.',
});
export type Flag = z.infer<typeof flagSchema>;

const daySchema = z
  .object({
    date: dateSchema,
    isWorkday: z.boolean(),
    leavePortion: leavePortionSchema.nullable(),
    flags: z.array(flagSchema).meta({ description: 'The most severe first.' }),
    missingKinds: z.array(checkInKindSchema),
    workedMinutes: z.int(),
  })
  .meta({ id: 'AttendanceDay' });
export type AttendanceDay = z.infer<typeof daySchema>;

const totalsSchema = z
  .object({
    dayCounts: flagCountsSchema,
    leaveDays: z.number().meta({ description: 'A half day counts as 0.5.' }),
    workedMinutes: z.int(),
  })
  .meta({ id: 'AttendanceTotals' });
export type Totals = z.infer<typeof totalsSchema>;

export const memberMonthSchema = z
  .object({
    days: z.array(daySchema).meta({ description: 'Omits dates on which the member had no rule.' }),
    totals: totalsSchema,
    leaveTemplateId: idSchema
      .nullable()
      .meta({ description: 'Set if the caller may request leave.' }),
  })
  .meta({ id: 'AttendanceMonth' });
export type MemberMonth = z.infer<typeof memberMonthSchema>;

export const correctionValuesSchema = z.object({
  date: dateSchema,
  kind: checkInKindSchema,
  time: z.string(),
});

export const dayDetailSchema = daySchema
  .extend({
    user: userSummarySchema,
    rule: ruleTermsSchema.nullable(),
    calendarException: calendarExceptionSchema.nullable(),
    checkIns: z.array(checkInSchema),
    requests: z.array(approvalRequestSchema),
    suggestedCorrection: z
      .object({ templateId: idSchema, values: correctionValuesSchema })
      .nullable()
      .meta({ description: 'Set for the caller’s own day if it has a problem.' }),
  })
  .meta({ id: 'AttendanceDayDetail' });
export type DayDetail = z.infer<typeof dayDetailSchema>;

export const dayParamsSchema = memberParamsSchema.extend({ date: dateSchema });
export const monthParamsSchema = memberParamsSchema.extend({ month: monthSchema });

const reportedMemberShape = {
  id: idSchema.meta({ description: 'The id of `user`.' }),
  user: userSummarySchema,
  departmentName: z.string().nullable(),
};

export const reportSectionSchema = z.enum(['attention', 'field', 'leave', 'normal', 'expected']);

export const dailyReportRowSchema = daySchema
  .extend({
    ...reportedMemberShape,
    section: reportSectionSchema,
    checkIns: z.array(checkInSchema),
  })
  .meta({ id: 'DailyAttendanceRow' });
export type DailyReportRow = z.infer<typeof dailyReportRowSchema>;

export const monthlyReportRowSchema = totalsSchema
  .extend(reportedMemberShape)
  .meta({ id: 'MonthlyAttendanceRow' });
export type MonthlyReportRow = z.infer<typeof monthlyReportRowSchema>;

const departmentIdSchema = idSchema
  .optional()
  .meta({ description: 'Includes its sub-departments.' });

export const dailyCountsQuerySchema = z.object({
  date: dateSchema,
  departmentId: departmentIdSchema,
});
export type DailyCountsQuery = z.output<typeof dailyCountsQuerySchema>;

export const dailyReportQuerySchema = pageQuerySchema.extend({
  ...dailyCountsQuerySchema.shape,
  flag: flagSchema.optional(),
});
export type DailyReportQuery = z.output<typeof dailyReportQuerySchema>;

export const monthlyReportQuerySchema = searchQuerySchema.extend({
  month: monthSchema,
  departmentId: departmentIdSchema,
});
export type MonthlyReportQuery = z.output<typeof monthlyReportQuerySchema>;
