import { z } from 'zod';
import { idSchema, nameSchema, orgParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

const MAX_FIELD_COUNT = 30;
const MAX_OPTION_COUNT = 50;
const MAX_CHAIN_LENGTH = 20;

export const DEPARTMENT_HEAD = 'department_head';

const chainStepSchema = z.union([z.literal(DEPARTMENT_HEAD), idSchema]);

export const templateKindSchema = z.enum(['leave', 'correction']).meta({
  id: 'ApprovalTemplateKind',
  description: 'Identifies a built-in template, which keeps its fields and is never deleted.',
});
export type TemplateKind = z.infer<typeof templateKindSchema>;

function hasUniqueItems(items: string[]): boolean {
  return new Set(items).size === items.length;
}

const fieldTypeSchema = z
  .enum(['text', 'number', 'date', 'time', 'money', 'choice', 'attachment'])
  .meta({ id: 'ApprovalFieldType' });

export const approvalFieldSchema = z
  .object({
    key: z.string(),
    label: z.string(),
    type: fieldTypeSchema,
    isRequired: z.boolean(),
    options: z.array(z.string()),
    optionLabels: z
      .record(z.string(), z.string())
      .optional()
      .meta({ description: 'By option. Without it an option is its own label.' }),
  })
  .meta({ id: 'ApprovalField' });
export type ApprovalField = z.infer<typeof approvalFieldSchema>;

const newFieldSchema = z
  .object({
    key: z.string().regex(/^[A-Za-z][\w-]{0,63}$/),
    label: nameSchema,
    type: fieldTypeSchema,
    isRequired: z.boolean().default(true),
    options: z
      .array(nameSchema)
      .max(MAX_OPTION_COUNT)
      .refine(hasUniqueItems, 'Expected unique options')
      .default([]),
  })
  .refine((field) => field.type !== 'choice' || field.options.length > 0, {
    path: ['options'],
    error: 'Expected at least one option for type "choice"',
  });

export const approvalTemplateSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    name: z.string(),
    fields: z.array(approvalFieldSchema),
    kind: templateKindSchema.nullable(),
    approverChain: z.array(chainStepSchema),
    approvers: z
      .array(userSummarySchema.nullable())
      .meta({ description: 'One per step. Null stands for the requester’s department head.' }),
    isArchived: z.boolean(),
    isUsed: z.boolean().meta({ description: 'Deleting a used template archives it.' }),
  })
  .meta({ id: 'ApprovalTemplate' });
export type ApprovalTemplate = z.infer<typeof approvalTemplateSchema>;

export const templateDetailSchema = approvalTemplateSchema
  .extend({
    resolvedApprovers: z
      .array(userSummarySchema)
      .meta({ description: 'The chain of a request that the caller submits now.' }),
  })
  .meta({ id: 'ApprovalTemplateDetail' });
export type TemplateDetail = z.infer<typeof templateDetailSchema>;

const templateContentSchema = z.object({
  name: nameSchema,
  fields: z
    .array(newFieldSchema)
    .max(MAX_FIELD_COUNT)
    .refine((fields) => hasUniqueItems(fields.map(({ key }) => key)), 'Expected unique keys'),
  approverChain: z.array(chainStepSchema).min(1).max(MAX_CHAIN_LENGTH),
});

export const newTemplateSchema = templateContentSchema.extend({ id: idSchema.optional() });
export type NewTemplate = z.output<typeof newTemplateSchema>;

export const templateChangesSchema = templateContentSchema
  .extend({ isArchived: z.boolean() })
  .partial();
export type TemplateChanges = z.output<typeof templateChangesSchema>;

export const templateListQuerySchema = pageQuerySchema.extend({
  status: z.enum(['active', 'archived']).default('active'),
});
export type TemplateListQuery = z.output<typeof templateListQuerySchema>;

export const templateParamsSchema = orgParamsSchema.extend({ templateId: idSchema });
