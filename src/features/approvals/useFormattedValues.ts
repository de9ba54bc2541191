import { useTranslation } from '@/src/i18n';
import type { ApprovalField, ApprovalRequest } from '@/src/services/api/generated';
import { useCurrentOrg } from '../orgs/currentOrg';

export type FormattedValue = ApprovalField & { text: string };

/** The request's filled fields in order, each with its value as text. Attachments are left out. */
export function useFormattedValues({ fields, values }: ApprovalRequest): FormattedValue[] {
  const { formatMoney, formatTime, formatDate, decimalSeparator } = useTranslation();
  const { currencyCode } = useCurrentOrg();

  function formatValue({ type, optionLabels }: ApprovalField, value: string | number): string {
    if (typeof value === 'string') {
      if (type === 'date') return formatDate(value);
      if (type === 'time') return formatTime(`2000-01-01T${value}`);
      return optionLabels?.[value] ?? value;
    }
    // `formatNumber` would round the submitted value to 3 decimals.
    return type === 'money'
      ? formatMoney(value, currencyCode)
      : String(value).replace('.', decimalSeparator);
  }

  return fields.flatMap((field) => {
    const value = values[field.key];
    return typeof value === 'string' || typeof value === 'number'
      ? [{ ...field, text: formatValue(field, value) }]
      : [];
  });
}
