import { isDeepStrictEqual } from 'node:util';
import { InvalidFieldError } from '../../http/errors.js';
import type { NewLedgerEntry } from '../wallet/service.js';
import type { SalarySlip, SlipAmounts } from './schemas.js';

const AMOUNT_FIELDS = ['grossCents', 'deductionsCents', 'grossItems', 'deductionItems'] as const;

function requireItemSum(field: string, items: SlipAmounts['grossItems'], totalCents: number): void {
  const sumCents = items.reduce((sum, item) => sum + item.amountCents, 0);
  if (items.length > 0 && sumCents !== totalCents) {
    const detail = `Expected items that sum to ${totalCents}, received a sum of ${sumCents}`;
    throw new InvalidFieldError(field, 'validation_failed', detail);
  }
}

export function requireConsistentAmounts(slip: SlipAmounts): void {
  if (slip.deductionsCents > slip.grossCents) {
    const detail = `Expected at most grossCents (${slip.grossCents}), received ${slip.deductionsCents}`;
    throw new InvalidFieldError('deductionsCents', 'deductions_exceed_gross', detail);
  }
  requireItemSum('grossItems', slip.grossItems, slip.grossCents);
  requireItemSum('deductionItems', slip.deductionItems, slip.deductionsCents);
}

export function hasSameAmounts(first: SlipAmounts, second: SlipAmounts): boolean {
  return AMOUNT_FIELDS.every((field) => isDeepStrictEqual(first[field], second[field]));
}

/** The entry that changes the balance of the slip's owner by `changeCents`, or none for 0. */
export function buildSalaryEntries(
  { userId, month }: Pick<SalarySlip, 'userId' | 'month'>,
  { changeCents, isAdjustment }: { changeCents: number; isAdjustment: boolean },
): NewLedgerEntry[] {
  if (changeCents === 0) return [];

  const direction = changeCents > 0 ? 'in' : 'out';
  const amountCents = Math.abs(changeCents);
  return [{ userId, kind: 'salary', direction, amountCents, salaryMonth: month, isAdjustment }];
}
