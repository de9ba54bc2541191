import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  orgParamsSchema,
  searchQuerySchema,
  timestampSchema,
} from '../../http/schemas.js';
import { attachmentSchema, mediaUrlSchema } from '../media/schemas.js';

const MAX_HEADCOUNT = 10_000;
const MAX_NOTES_LENGTH = 100_000;
const MAX_RATING = 5;

export const jobOpeningSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    title: z.string(),
    headcount: z.int(),
    open: z.boolean(),
    candidateCount: z.int(),
    hiredCount: z.int(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'JobOpening' });
export type JobOpening = z.infer<typeof jobOpeningSchema>;

export const jobOpeningPageSchema = createPageSchema(jobOpeningSchema).extend({
  openCount: z.int(),
});
export type JobOpeningPage = z.infer<typeof jobOpeningPageSchema>;

export const newJobOpeningSchema = z.object({
  id: idSchema.optional(),
  title: nameSchema,
  headcount: z.int().min(1).max(MAX_HEADCOUNT),
  open: z.boolean().optional(),
});
export type NewJobOpening = z.output<typeof newJobOpeningSchema>;

export const jobOpeningChangesSchema = newJobOpeningSchema.omit({ id: true }).partial();
export type JobOpeningChanges = z.output<typeof jobOpeningChangesSchema>;

export const jobOpeningParamsSchema = orgParamsSchema.extend({ openingId: idSchema });

const stageSchema = z
  .enum(['applied', 'screening', 'interview', 'offer', 'hired', 'rejected'])
  .meta({ id: 'CandidateStage' });

export const candidateSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    openingId: idSchema,
    name: z.string(),
    phone: z.string().nullable(),
    resumeUrl: z.string().nullable(),
    resume: attachmentSchema.nullable(),
    stage: stageSchema,
    rating: z.int().nullable(),
    notes: z.string(),
    stageChangedAt: timestampSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'Candidate' });
export type Candidate = z.infer<typeof candidateSchema>;

export const candidateChangesSchema = z
  .object({
    name: nameSchema,
    phone: createTextSchema(MAX_NAME_LENGTH).min(1).nullable(),
    resumeUrl: mediaUrlSchema.nullable(),
    stage: stageSchema,
    rating: z.int().min(1).max(MAX_RATING).nullable(),
    notes: createTextSchema(MAX_NOTES_LENGTH),
  })
  .partial();
export type CandidateChanges = z.output<typeof candidateChangesSchema>;

export const newCandidateSchema = candidateChangesSchema.extend({
  id: idSchema.optional(),
  openingId: idSchema,
  name: nameSchema,
});
export type NewCandidate = z.output<typeof newCandidateSchema>;

export const candidateListQuerySchema = searchQuerySchema.extend({
  openingId: idSchema.optional(),
  stage: stageSchema.optional(),
  minRating: z.coerce.number().int().min(1).max(MAX_RATING).optional(),
});
export type CandidateListQuery = z.output<typeof candidateListQuerySchema>;

export const candidateParamsSchema = orgParamsSchema.extend({ candidateId: idSchema });
