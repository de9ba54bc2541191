import { z } from 'zod';
import { idSchema, nameSchema, orgParamsSchema, timestampSchema } from '../../http/schemas.js';
import { userSummarySchema } from '../users/schemas.js';
import { amountSumSchema, MAX_AMOUNT_CENTS, monthSchema } from '../wallet/schemas.js';

const MAX_ITEM_COUNT = 20;

const slipAmountSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);
const itemsSchema = z
  .array(z.object({ label: nameSchema, amountCents: slipAmountSchema }).meta({ id: 'SalaryItem' }))
  .max(MAX_ITEM_COUNT);

const slipAmountsSchema = z.object({
  grossCents: slipAmountSchema,
  deductionsCents: slipAmountSchema,
  grossItems: itemsSchema.meta({ description: 'Empty, or sums to `grossCents`.' }),
  deductionItems: itemsSchema.meta({ description: 'Empty, or sums to `deductionsCents`.' }),
});
export type SlipAmounts = z.output<typeof slipAmountsSchema>;

export const salarySlipSchema = slipAmountsSchema
  .extend({
    id: idSchema,
    orgId: idSchema,
    userId: idSchema,
    user: userSummarySchema,
    month: monthSchema,
    netCents: slipAmountSchema,
    publishedAt: timestampSchema.nullable(),
    correctedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'SalarySlip' });
export type SalarySlip = z.infer<typeof salarySlipSchema>;

export const payrollSlipSchema = salarySlipSchema
  .extend({ hasOwnerLeft: z.boolean() })
  .meta({ id: 'PayrollSlip' });
export type PayrollSlip = z.infer<typeof payrollSlipSchema>;

export const newSalarySlipSchema = slipAmountsSchema
  .partial({ deductionsCents: true, grossItems: true, deductionItems: true })
  .extend({ id: idSchema.optional(), userId: idSchema, month: monthSchema });
export type NewSalarySlip = z.output<typeof newSalarySlipSchema>;

export const slipChangesSchema = slipAmountsSchema.partial();

export const payrollMonthSchema = z
  .object({
    month: monthSchema,
    slipCount: z.int(),
    draftCount: z.int(),
    grossCents: amountSumSchema,
    deductionsCents: amountSumSchema,
    netCents: amountSumSchema,
    previousMonth: monthSchema
      .nullable()
      .meta({ description: 'The latest earlier month that has slips, which a copy reads.' }),
  })
  .meta({ id: 'PayrollMonth' });
export type PayrollMonth = z.infer<typeof payrollMonthSchema>;

export const payrollSchema = z.object({ latestMonth: payrollMonthSchema.nullable() });
export type Payroll = z.infer<typeof payrollSchema>;

export const slipParamsSchema = orgParamsSchema.extend({ slipId: idSchema });
export const monthParamsSchema = orgParamsSchema.extend({ month: monthSchema });
