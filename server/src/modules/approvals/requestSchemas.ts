import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  orgParamsSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../http/schemas.js';
import { attachmentReferenceSchema, attachmentSchema } from '../media/schemas.js';
import { userSummarySchema } from '../users/schemas.js';
import { approvalFieldSchema, templateKindSchema } from './templateSchemas.js';

const MAX_COMMENT_LENGTH = 2000;

const historyEntrySchema = z
  .object({
    userId: idSchema,
    user: userSummarySchema,
    action: z
      .enum(['approve', 'reject', 'withdraw', 'reassign', 'escalate'])
      .meta({ description: '`escalate` means that `user` left the org while it was their turn.' }),
    comment: z.string(),
    newApprover: userSummarySchema.nullable(),
    at: timestampSchema,
  })
  .meta({ id: 'ApprovalHistoryEntry' });

export const approvalRequestSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    templateId: idSchema,
    templateName: z.string(),
    templateKind: templateKindSchema.nullable(),
    requesterId: idSchema,
    requester: userSummarySchema,
    requesterPosition: z.string().nullable(),
    fields: z.array(approvalFieldSchema),
    values: z.record(z.string(), z.union([z.string(), z.number(), z.array(attachmentSchema)])),
    approverChain: z.array(idSchema),
    approvers: z.array(userSummarySchema),
    step: z.int(),
    state: z.enum(['pending', 'approved', 'rejected', 'withdrawn']),
    history: z.array(historyEntrySchema),
    createdAt: timestampSchema,
    canDecide: z.boolean(),
    canWithdraw: z.boolean(),
    canReassign: z.boolean(),
    canResubmit: z.boolean(),
  })
  .meta({ id: 'ApprovalRequest' });
export type ApprovalRequest = z.infer<typeof approvalRequestSchema>;

export const newRequestSchema = z.object({
  id: idSchema.optional(),
  templateId: idSchema,
  values: z
    .record(
      z.string(),
      z.union([z.string(), z.number(), z.array(attachmentReferenceSchema), z.null()]),
    )
    .meta({
      description:
        'By field key. Money is in minor units, a date is `YYYY-MM-DD` and a time is `HH:mm`.',
    }),
});
export type NewRequest = z.output<typeof newRequestSchema>;

export const decisionSchema = z.object({
  action: z.enum(['approve', 'reject']),
  comment: createTextSchema(MAX_COMMENT_LENGTH).trim().optional(),
  expectedStep: z.int().min(0),
});
export type Decision = z.output<typeof decisionSchema>;

export const reassignmentSchema = z.object({ approverId: idSchema, expectedStep: z.int().min(0) });
export type Reassignment = z.output<typeof reassignmentSchema>;

export const requestListQuerySchema = pageQuerySchema.extend({
  scope: z.enum(['all', 'waiting', 'decided', 'submitted']).default('all'),
});
export type RequestListQuery = z.output<typeof requestListQuerySchema>;

export const approvalCountsSchema = z.object({ waitingCount: z.int() });
export const requestParamsSchema = orgParamsSchema.extend({ requestId: idSchema });
