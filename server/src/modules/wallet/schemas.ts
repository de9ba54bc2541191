import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  orgParamsSchema,
  pageQuerySchema,
  timestampSchema,
  timeZoneSchema,
} from '../../http/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

export const MAX_AMOUNT_CENTS = 99_999_999_999;
const MAX_PAYER_COUNT = 200;

export const amountSchema = z.int().min(1).max(MAX_AMOUNT_CENTS);
/** Not `z.int()`, which would fail the response for a sum above `Number.MAX_SAFE_INTEGER`. */
export const amountSumSchema = z.number();
export const monthSchema = z.string().regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/, 'Expected YYYY-MM');
export const memoSchema = createTextSchema(MAX_NAME_LENGTH).trim().default('');

const directionSchema = z.enum(['in', 'out']).meta({ id: 'LedgerDirection' });
const stateSchema = z
  .enum(['pending', 'confirmed', 'declined', 'cancelled'])
  .meta({ id: 'LedgerEntryState' });

export const ledgerEntrySchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    userId: idSchema,
    kind: z.enum(['collect', 'pay', 'packet_sent', 'packet_claimed', 'packet_refund', 'salary']),
    direction: directionSchema,
    amountCents: amountSchema,
    counterpartyId: idSchema.nullable(),
    counterparty: userSummarySchema.nullable(),
    memo: z.string(),
    at: timestampSchema,
    state: stateSchema,
    closedAt: timestampSchema.nullable(),
    transferId: idSchema
      .nullable()
      .meta({ description: 'On both entries of a payment or request: the initiator’s entry id.' }),
    collectionId: idSchema.nullable(),
    redPacketId: idSchema.nullable(),
    salaryMonth: monthSchema.nullable(),
    isAdjustment: z.boolean(),
    canDecide: z.boolean(),
    canCancel: z.boolean(),
  })
  .meta({ id: 'LedgerEntry' });
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export const ledgerQuerySchema = pageQuerySchema.extend({
  scope: z
    .enum(['all', 'waiting'])
    .optional()
    .meta({ description: '`waiting` lists the entries that the caller can confirm or decline.' }),
  category: z.enum(['transfer', 'packet', 'salary']).optional(),
  direction: directionSchema.optional(),
  state: stateSchema.optional(),
  month: monthSchema.optional(),
  timeZone: timeZoneSchema.optional().meta({ description: 'For `month`. Defaults to the org’s.' }),
});
export type LedgerQuery = z.output<typeof ledgerQuerySchema>;

export const newTransferSchema = z.object({
  id: idSchema.optional(),
  kind: z.enum(['pay', 'collect']),
  counterpartyId: idSchema,
  amountCents: amountSchema,
  memo: memoSchema,
});
export type NewTransfer = z.output<typeof newTransferSchema>;

export const transferChangesSchema = z.object({
  state: z.enum(['confirmed', 'declined', 'cancelled']),
});
export type ClosedState = z.output<typeof transferChangesSchema>['state'];

export const walletSchema = z
  .object({
    balanceCents: amountSumSchema,
    salaryCents: amountSumSchema.meta({ description: 'The part of the balance that is salary.' }),
  })
  .meta({ id: 'Wallet' });
export type Wallet = z.infer<typeof walletSchema>;

export const monthlyTotalsQuerySchema = z.object({
  lastMonth: monthSchema,
  timeZone: timeZoneSchema.optional().meta({ description: 'Defaults to the org’s.' }),
});
export type MonthlyTotalsQuery = z.output<typeof monthlyTotalsQuerySchema>;

export const monthlyTotalSchema = z
  .object({
    month: z.string(),
    inflowCents: amountSumSchema,
    outflowCents: amountSumSchema,
    salaryCents: amountSumSchema,
  })
  .meta({ id: 'MonthlyTotal' });
export type MonthlyTotal = z.infer<typeof monthlyTotalSchema>;

export const collectionSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    memo: z.string(),
    requestedCents: amountSumSchema,
    paidCents: amountSumSchema,
    payerCount: z.int(),
    paidCount: z.int(),
    pendingCount: z.int(),
    createdAt: timestampSchema,
    remindedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Collection' });
export type Collection = z.infer<typeof collectionSchema>;

export const collectionDetailSchema = collectionSchema
  .extend({ entries: z.array(ledgerEntrySchema) })
  .meta({ id: 'CollectionDetail' });
export type CollectionDetail = z.infer<typeof collectionDetailSchema>;

export const newCollectionSchema = z.object({
  id: idSchema.optional(),
  payerIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_PAYER_COUNT)
    .overwrite((ids) => [...new Set(ids)]),
  amountCents: amountSchema,
  mode: z
    .enum(['each', 'split'])
    .default('each')
    .meta({ description: 'Whether each payer owes `amountCents`, or an even share of it.' }),
  includesCollector: z
    .boolean()
    .default(false)
    .meta({ description: 'With mode `split`, the caller bears a share too.' }),
  memo: memoSchema,
});
export type NewCollection = z.output<typeof newCollectionSchema>;

export const ledgerEntryParamsSchema = orgParamsSchema.extend({ entryId: idSchema });
export const collectionParamsSchema = orgParamsSchema.extend({ collectionId: idSchema });
