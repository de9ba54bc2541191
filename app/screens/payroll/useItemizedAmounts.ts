import { array, object, string, type Schema } from 'yup';
import { useAmountRules } from '@/app/components/AmountField';
import { createTextSchema } from '@/src/components/form/validation';
import { useTranslation } from '@/src/i18n';
import type { SalaryItem } from '@/src/services/api/generated';

/** The form value of gross pay or deductions. `total` counts only while `items` is empty. */
export interface ItemizedAmount {
  total: string;
  items: { label: string; amount: string }[];
}

interface ItemizedAmounts {
  createItemizedSchema: (options: { isRequired: boolean }) => Schema;
  toFormValue: (totalCents: number | undefined, items: SalaryItem[] | undefined) => ItemizedAmount;
  parseItems: (value: ItemizedAmount) => SalaryItem[];
  parseTotal: (value: ItemizedAmount) => number;
}

export function useItemizedAmounts(): ItemizedAmounts {
  const { t } = useTranslation();
  const { createAmountSchema, parseCents, formatCents } = useAmountRules();

  function createItemizedSchema({ isRequired }: { isRequired: boolean }): Schema {
    const optionalAmount = createAmountSchema(0);
    const requiredAmount = optionalAmount.required(t('amount.required'));
    const label = createTextSchema(t).required(t('payroll.form.itemRequired'));
    return object({
      total: string().when('items', {
        is: (items: ItemizedAmount['items']) => items.length === 0,
        then: () => (isRequired ? requiredAmount : optionalAmount),
      }),
      items: array(object({ label, amount: requiredAmount })),
    });
  }

  function parseItems({ items }: ItemizedAmount): SalaryItem[] {
    return items.map(({ label, amount }) => ({ label, amountCents: parseCents(amount) }));
  }

  function parseTotal({ total, items }: ItemizedAmount): number {
    if (items.length === 0) return parseCents(total);
    return items.reduce((sum, item) => sum + parseCents(item.amount), 0);
  }

  function toFormValue(totalCents: number | undefined, items: SalaryItem[] = []): ItemizedAmount {
    return {
      total: totalCents === undefined ? '' : formatCents(totalCents),
      items: items.map(({ label, amountCents }) => ({ label, amount: formatCents(amountCents) })),
    };
  }

  return { createItemizedSchema, toFormValue, parseItems, parseTotal };
}
