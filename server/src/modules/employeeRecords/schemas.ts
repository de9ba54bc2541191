import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  orgParamsSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../http/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

const MAX_TRAINING_HOURS = 10_000;
const MAX_ATTENDEE_COUNT = 5000;
const MAX_COMMENT_LENGTH = 100_000;

const employeeRecordSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  userId: idSchema,
  user: userSummarySchema,
});
const newRecordSchema = z.object({ id: idSchema.optional(), userId: idSchema });

export const recordParamsSchema = orgParamsSchema.extend({ recordId: idSchema });
export const recordListQuerySchema = pageQuerySchema.extend({ userId: idSchema.optional() });
export type RecordListQuery = z.output<typeof recordListQuerySchema>;

export const trainingRecordSchema = employeeRecordSchema
  .extend({ title: z.string(), date: z.iso.date(), hours: z.number() })
  .meta({ id: 'TrainingRecord' });
export type TrainingRecord = z.infer<typeof trainingRecordSchema>;

export const trainingPageSchema = createPageSchema(trainingRecordSchema).extend({
  totalHours: z.number().nullable().meta({ description: 'Null unless the list is of one person.' }),
});
export type TrainingPage = z.infer<typeof trainingPageSchema>;

const trainingFieldsSchema = z.object({
  title: nameSchema,
  date: z.iso.date(),
  hours: z.number().positive().max(MAX_TRAINING_HOURS),
});
export const newTrainingRecordSchema = trainingFieldsSchema.extend(newRecordSchema.shape);
export type NewTrainingRecord = z.output<typeof newTrainingRecordSchema>;

export const trainingBatchSchema = trainingFieldsSchema.extend({
  records: z
    .array(newRecordSchema)
    .min(1)
    .max(MAX_ATTENDEE_COUNT)
    .refine(
      (records) => new Set(records.map((record) => record.userId)).size === records.length,
      'Expected each userId once',
    ),
});
export type TrainingBatch = z.output<typeof trainingBatchSchema>;

export const trainingChangesSchema = trainingFieldsSchema.partial();
export type TrainingChanges = z.output<typeof trainingChangesSchema>;

export const performanceRecordSchema = employeeRecordSchema
  .extend({
    period: z.string(),
    score: z.number(),
    comment: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'PerformanceRecord' });
export type PerformanceRecord = z.infer<typeof performanceRecordSchema>;

const performanceFieldsSchema = z.object({
  period: nameSchema,
  score: z.number().min(0).max(100),
  comment: createTextSchema(MAX_COMMENT_LENGTH).optional(),
});
export const newPerformanceRecordSchema = performanceFieldsSchema.extend(newRecordSchema.shape);
export type NewPerformanceRecord = z.output<typeof newPerformanceRecordSchema>;

export const performanceChangesSchema = performanceFieldsSchema.partial();
export type PerformanceChanges = z.output<typeof performanceChangesSchema>;
