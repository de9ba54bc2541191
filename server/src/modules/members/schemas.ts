import { z } from 'zod';
import {
  createPageSchema,
  idSchema,
  nameSchema,
  orgParamsSchema,
  searchQuerySchema,
  timestampSchema,
} from '../../http/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

export const roleSchema = z.enum(['admin', 'editor', 'member']).meta({ id: 'Role' });
const membershipStatusSchema = z.enum(['active', 'left']);

export const memberSchema = userSummarySchema
  .extend({
    orgId: idSchema,
    userId: idSchema.meta({ description: 'Equal to `id`.' }),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    role: roleSchema,
    departmentId: idSchema.nullable(),
    departmentName: z.string().nullable(),
    position: z.string().nullable(),
    status: membershipStatusSchema,
    joinedAt: timestampSchema,
    leftAt: timestampSchema.nullable(),
    canEdit: z.boolean().meta({ description: 'The caller may set the department and position.' }),
    canChangeAccess: z
      .boolean()
      .meta({ description: 'The caller may set the role, remove or reinstate.' }),
  })
  .meta({ id: 'Member' });
export type Member = z.infer<typeof memberSchema>;

export const memberPageSchema = createPageSchema(memberSchema).extend({ totalCount: z.int() });
export type MemberPage = z.infer<typeof memberPageSchema>;

export const memberListQuerySchema = searchQuerySchema.extend({
  role: roleSchema.optional(),
  departmentId: idSchema.optional().meta({ description: 'Includes its sub-departments.' }),
  status: membershipStatusSchema.default('active').meta({ description: '`left` is for admins.' }),
});
export type MemberListQuery = z.output<typeof memberListQuerySchema>;

export const memberChangesSchema = z
  .object({ role: roleSchema, departmentId: idSchema.nullable(), position: nameSchema.nullable() })
  .partial();
export type MemberChanges = z.output<typeof memberChangesSchema>;

export const memberParamsSchema = orgParamsSchema.extend({ userId: idSchema });
