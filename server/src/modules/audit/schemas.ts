import { z } from 'zod';
import { idSchema, pageQuerySchema, timestampSchema } from '../../http/schemas.js';
import { localizedTextSchema } from '../../language.js';
import { userSummarySchema } from '../users/schemas.js';

const categorySchema = z
  .enum(['organization', 'membership', 'approvals', 'attendance', 'payroll', 'website', 'export'])
  .meta({ id: 'AuditCategory' });

export const auditEntrySchema = z
  .object({
    id: idSchema,
    actorId: idSchema,
    actor: userSummarySchema,
    category: categorySchema,
    action: z.string(),
    recordId: idSchema.nullable(),
    summary: localizedTextSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'AuditEntry' });
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditListQuerySchema = pageQuerySchema.extend({
  category: categorySchema.optional(),
  actorId: idSchema.optional(),
});
export type AuditListQuery = z.output<typeof auditListQuerySchema>;
