import { z } from 'zod';
import {
  createPageSchema,
  idSchema,
  orgParamsSchema,
  searchQuerySchema,
  timestampSchema,
} from '../../http/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

export const roleSchema = z.enum(['admin', 'editor', 'member']).meta({ id: 'Role' });

export const memberSchema = userSummarySchema
  .extend({
    orgId: idSchema,
    userId: idSchema.meta({ description: 'Equal to `id`.' }),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    role: roleSchema,
    position: z.string().nullable(),
    status: z.enum(['active', 'left']),
    joinedAt: timestampSchema,
  })
  .meta({ id: 'Member' });
export type Member = z.infer<typeof memberSchema>;

export const memberPageSchema = createPageSchema(memberSchema).extend({ totalCount: z.int() });
export type MemberPage = z.infer<typeof memberPageSchema>;

export const memberListQuerySchema = searchQuerySchema.extend({ role: roleSchema.optional() });
export type MemberListQuery = z.output<typeof memberListQuerySchema>;

export const memberParamsSchema = orgParamsSchema.extend({ userId: idSchema });
