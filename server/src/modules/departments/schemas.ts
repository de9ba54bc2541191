import { z } from 'zod';
import { idSchema, nameSchema, orgParamsSchema } from '../../http/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

export const departmentSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    name: z.string(),
    parentId: idSchema.nullable(),
    headId: idSchema.nullable(),
    head: userSummarySchema.nullable(),
    directMemberCount: z.int().meta({ description: 'Active members, excluding sub-departments.' }),
  })
  .meta({ id: 'Department' });
export type Department = z.infer<typeof departmentSchema>;

export const departmentChangesSchema = z
  .object({ name: nameSchema, parentId: idSchema.nullable(), headId: idSchema.nullable() })
  .partial();
export type DepartmentChanges = z.output<typeof departmentChangesSchema>;

export const newDepartmentSchema = departmentChangesSchema.extend({
  id: idSchema.optional(),
  name: nameSchema,
});
export type NewDepartment = z.output<typeof newDepartmentSchema>;

export const departmentParamsSchema = orgParamsSchema.extend({ departmentId: idSchema });
