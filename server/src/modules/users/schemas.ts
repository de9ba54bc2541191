import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema, timeZoneSchema } from '../../http/schemas.js';
import { languageSchema } from '../../language.js';
import { mediaUrlSchema } from '../media/schemas.js';

export const userSummarySchema = z
  .object({ id: idSchema, displayName: z.string(), avatarUrl: z.string().nullable() })
  .meta({ id: 'UserSummary' });
export type UserSummary = z.infer<typeof userSummarySchema>;

export const userSchema = userSummarySchema
  .extend({
    email: z.string().nullable(),
    phone: z.string().nullable(),
    language: languageSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const profileChangesSchema = z
  .object({
    displayName: nameSchema,
    avatarUrl: mediaUrlSchema.nullable(),
    language: languageSchema,
    timeZone: timeZoneSchema,
  })
  .partial();
export type ProfileChanges = z.output<typeof profileChangesSchema>;
