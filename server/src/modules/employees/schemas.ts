import { z } from 'zod';
import { createPageSchema, idSchema, searchQuerySchema } from '../../http/schemas.js';
import { memberChangesSchema, memberSchema } from '../members/schemas.js';

const employmentTypeSchema = z.enum(['full', 'part', 'intern']).meta({ id: 'EmploymentType' });
const employeeStatusSchema = z.enum(['active', 'probation', 'left']).meta({ id: 'EmployeeStatus' });

export const employeeSchema = memberSchema
  .extend({
    membershipId: idSchema.meta({ description: 'Equal to `id`.' }),
    hireDate: z.iso.date(),
    employmentType: employmentTypeSchema,
    status: employeeStatusSchema,
  })
  .meta({ id: 'Employee' });
export type Employee = z.infer<typeof employeeSchema>;

export const employeePageSchema = createPageSchema(employeeSchema).extend({ totalCount: z.int() });
export type EmployeePage = z.infer<typeof employeePageSchema>;

export const employeeListQuerySchema = searchQuerySchema.extend({
  departmentId: idSchema.optional(),
  employmentType: employmentTypeSchema.optional(),
  status: employeeStatusSchema.optional().meta({ description: 'By default, all but `left`.' }),
});
export type EmployeeListQuery = z.output<typeof employeeListQuerySchema>;

export const employeeChangesSchema = memberChangesSchema
  .omit({ role: true })
  .extend({
    hireDate: z.iso.date(),
    employmentType: employmentTypeSchema,
    status: employeeStatusSchema,
    isOnProbation: z
      .boolean()
      .meta({ description: 'Unlike `status`, never reinstates a former member.' }),
  })
  .partial();
export type EmployeeChanges = z.output<typeof employeeChangesSchema>;

export const headcountSchema = z
  .object({
    totalCount: z.int(),
    probationCount: z.int(),
    countByType: z.object({ full: z.int(), part: z.int(), intern: z.int() }),
  })
  .meta({ id: 'Headcount' });
export type Headcount = z.infer<typeof headcountSchema>;
