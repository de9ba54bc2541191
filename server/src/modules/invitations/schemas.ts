import { z } from 'zod';
import { createPageSchema, idSchema, orgParamsSchema } from '../../http/schemas.js';
import { employeeSchema } from '../employees/schemas.js';
import { orgSchema } from '../orgs/schemas.js';

const invitationSchema = employeeSchema
  .pick({
    id: true,
    orgId: true,
    email: true,
    phone: true,
    departmentId: true,
    departmentName: true,
    position: true,
    employmentType: true,
  })
  .extend({ name: z.string(), hireDate: z.iso.date().nullable(), isOnProbation: z.boolean() })
  .meta({ id: 'Invitation' });
export type Invitation = z.infer<typeof invitationSchema>;

export const invitationPageSchema = createPageSchema(invitationSchema).extend({
  totalCount: z.int(),
});
export type InvitationPage = z.infer<typeof invitationPageSchema>;

export const ownInvitationSchema = invitationSchema
  .pick({ id: true, departmentName: true, position: true })
  .extend({ orgName: z.string(), orgType: orgSchema.shape.type })
  .meta({ id: 'OwnInvitation' });
export type OwnInvitation = z.infer<typeof ownInvitationSchema>;

export const ownInvitationParamsSchema = z.object({ invitationId: idSchema });
export const invitationParamsSchema = orgParamsSchema.extend(ownInvitationParamsSchema.shape);
