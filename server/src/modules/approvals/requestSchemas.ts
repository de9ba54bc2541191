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
import { newTransferSchema } from '../wallet/schemas.js';
import { approvalFieldSchema, templateKindSchema } from './templateSchemas.js';

const MAX_COMMENT_LENGTH = 2000;

const historyEntrySchema = z
  .object({
    userId: idSchema,
    user: userSummarySchema,
    action: z
      .enum(['approve', 'reject', 'withdraw', 'reassign', 'escalate', 'revoke'])
      .meta({ description: '`escalate` means that `user` left the org while it was their turn.' }),
    comment: z.string(),
    newApprover: userSummarySchema.nullable(),
    at: timestampSchema,
  })
  .meta({ id: 'ApprovalHistoryEntry' });

const paymentSchema = z
  .object({
    payer: userSummarySchema,
    amountCents: z.int(),
    state: z.enum(['pending', 'confirmed']),
    at: timestampSchema,
  })
  .meta({ id: 'ApprovalPayment' });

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
    hasPayment: z.boolean(),
    payment: paymentSchema
      .nullable()
      .meta({ description: 'Only for the payer and the requester.' }),
    createdAt: timestampSchema,
    canDecide: z.boolean(),
    canWithdraw: z.boolean(),
    canReassign: z.boolean(),
    canResubmit: z.boolean(),
    canRevoke: z.boolean(),
    canPay: z.boolean(),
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

export const revocationSchema = decisionSchema.pick({ comment: true });
export type Revocation = z.output<typeof revocationSchema>;

export const newPaymentSchema = newTransferSchema.pick({ id: true, amountCents: true, memo: true });
export type NewPayment = z.output<typeof newPaymentSchema>;

export const reassignmentSchema = z.object({ approverId: idSchema, expectedStep: z.int().min(0) });
export type Reassignment = z.output<typeof reassignmentSchema>;

export const requestListQuerySchema = pageQuerySchema.extend({
  scope: z.enum(['all', 'waiting', 'decided', 'submitted']).default('all'),
});
export type RequestListQuery = z.output<typeof requestListQuerySchema>;

export const approvalCountsSchema = z.object({ waitingCount: z.int() });
export const requestParamsSchema = orgParamsSchema.extend({ requestId: idSchema });
