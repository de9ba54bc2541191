import { z } from 'zod';
import { idSchema, nameSchema, orgParamsSchema, timeOfDaySchema } from '../../http/schemas.js';
import { dateSchema } from './dates.js';

const MAX_DEPARTMENT_COUNT = 1000;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

const termsSchema = coordinatesSchema.extend({
  name: nameSchema,
  startTime: timeOfDaySchema,
  endTime: timeOfDaySchema.meta({ description: 'On the next day when it is before `startTime`.' }),
  radiusM: z.int().min(50).max(2000),
  workingWeekdays: z
    .array(z.int().min(1).max(7))
    .max(7)
    .meta({ description: 'ISO weekday numbers: Monday is 1.' }),
});

export const ruleTermsSchema = termsSchema
  .extend({ id: idSchema })
  .meta({ id: 'AttendanceRuleTerms' });
export type RuleTerms = z.infer<typeof ruleTermsSchema>;

const departmentIdsSchema = z
  .array(idSchema)
  .max(MAX_DEPARTMENT_COUNT)
  .meta({ description: 'Ignored for the default rule. Any other needs at least one.' });

export const attendanceRuleSchema = ruleTermsSchema
  .extend({ orgId: idSchema, isDefault: z.boolean(), departmentIds: departmentIdsSchema })
  .meta({ id: 'AttendanceRule' });
export type AttendanceRule = z.infer<typeof attendanceRuleSchema>;

export const newRuleSchema = termsSchema.extend({
  id: idSchema.optional(),
  name: nameSchema.optional().meta({ description: 'Defaults to the name of the org.' }),
  workingWeekdays: termsSchema.shape.workingWeekdays.default([1, 2, 3, 4, 5]),
  departmentIds: departmentIdsSchema.default([]),
});
export type NewRule = z.output<typeof newRuleSchema>;

export const ruleChangesSchema = termsSchema
  .extend({ departmentIds: departmentIdsSchema })
  .partial();
export type RuleChanges = z.output<typeof ruleChangesSchema>;

export const ruleParamsSchema = orgParamsSchema.extend({ ruleId: idSchema });

const exceptionContentSchema = z.object({
  date: dateSchema,
  type: z.enum(['holiday', 'workday']),
  name: nameSchema,
});

export const calendarExceptionSchema = exceptionContentSchema
  .extend({ id: idSchema, orgId: idSchema })
  .meta({ id: 'CalendarException' });
export type CalendarException = z.infer<typeof calendarExceptionSchema>;

export const newExceptionSchema = exceptionContentSchema.extend({ id: idSchema.optional() });
export type NewException = z.output<typeof newExceptionSchema>;

export const exceptionChangesSchema = exceptionContentSchema.partial();
export type ExceptionChanges = z.output<typeof exceptionChangesSchema>;

export const exceptionParamsSchema = orgParamsSchema.extend({ exceptionId: idSchema });
