import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  orgParamsSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../http/schemas.js';
import { userSummarySchema } from '../users/schemas.js';
import { dateSchema } from './dates.js';
import { coordinatesSchema, ruleTermsSchema } from './ruleSchemas.js';

const MAX_NOTE_LENGTH = 500;

export const checkInKindSchema = z.enum(['in', 'out']).meta({ id: 'CheckInKind' });
export const leavePortionSchema = z
  .enum(['full', 'morning', 'afternoon'])
  .meta({ id: 'LeavePortion' });
const localTimeSchema = z.string().meta({ description: '`HH:mm:ss` in the org’s time zone.' });

export const checkInSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    userId: idSchema,
    workDate: dateSchema,
    kind: checkInKindSchema,
    at: timestampSchema.meta({ description: 'The captured time if `isOffline`.' }),
    localTime: localTimeSchema,
    receivedAt: timestampSchema,
    dueAt: timestampSchema.nullable().meta({ description: 'Null on a full day’s leave.' }),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    accuracyM: z.number().nullable(),
    distanceM: z.int().nullable(),
    radiusM: z.int(),
    field: z.boolean(),
    note: z.string().nullable(),
    result: z.enum(['normal', 'late', 'early', 'outside']).meta({ id: 'CheckInResult' }),
    isOffline: z.boolean(),
    isMocked: z.boolean(),
    isUnverified: z.boolean(),
    isSuperseded: z.boolean(),
    acceptedBy: userSummarySchema.nullable(),
    requestId: idSchema
      .nullable()
      .meta({ description: 'Set for an approved correction, which has no position.' }),
    canAccept: z.boolean(),
  })
  .meta({ id: 'CheckIn' });
export type CheckIn = z.infer<typeof checkInSchema>;

export const newCheckInSchema = coordinatesSchema
  .extend({
    id: idSchema.optional().meta({ description: 'A repeated `id` returns the stored check-in.' }),
    kind: checkInKindSchema,
    accuracyM: z.number().min(0).nullish(),
    field: z.boolean().default(false),
    note: createTextSchema(MAX_NOTE_LENGTH).trim().nullish(),
    isMocked: z.boolean().default(false),
    capturedAt: timestampSchema
      .optional()
      .meta({ description: 'Only for a check-in that was queued offline. Makes it unverified.' }),
  })
  .refine(({ field, note }) => !field || Boolean(note), {
    path: ['note'],
    error: 'Expected a note when field is true',
  });
export type NewCheckIn = z.output<typeof newCheckInSchema>;

export const checkInListQuerySchema = pageQuerySchema.extend({
  userId: idSchema.optional(),
  date: dateSchema.optional(),
  status: z
    .enum(['current', 'superseded'])
    .default('current')
    .meta({ description: '`superseded` is for admins.' }),
});
export type CheckInListQuery = z.output<typeof checkInListQuerySchema>;

export const checkInParamsSchema = orgParamsSchema.extend({ checkInId: idSchema });

const dueTimeSchema = z
  .object({ at: timestampSchema, localTime: localTimeSchema })
  .meta({ id: 'DueTime' });

const upcomingShiftSchema = z
  .object({
    date: dateSchema,
    rule: ruleTermsSchema,
    isWorkday: z.boolean(),
    leavePortion: leavePortionSchema.nullable(),
    dueTimes: z.object({ in: dueTimeSchema, out: dueTimeSchema }),
    closesAt: timestampSchema.meta({ description: 'Later check-ins belong to the next shift.' }),
  })
  .meta({ id: 'UpcomingShift' });
export type UpcomingShift = z.infer<typeof upcomingShiftSchema>;

export const checkInStatusSchema = z
  .object({
    shifts: z.array(upcomingShiftSchema).meta({
      description: 'The current shift, then later ones for offline use. Empty without a rule.',
    }),
    checkIns: z.array(checkInSchema).meta({ description: 'Those of the current shift.' }),
  })
  .meta({ id: 'CheckInStatus' });
export type CheckInStatus = z.infer<typeof checkInStatusSchema>;

export const orgClockSchema = z.object({ now: timestampSchema, today: dateSchema });
