import { useTranslation } from '@/src/i18n';
import type { LedgerDirection } from '@/src/services/api/generated';
import { useCurrentOrg } from '../orgs/currentOrg';

interface MoneyFormats {
  formatAmount: (amountCents: number) => string;
  /** "+$6.20" or "−$20.00" */
  formatSignedAmount: (amountCents: number, direction: LedgerDirection) => string;
}

/** Formats amounts in the current org's currency. */
export function useMoneyFormats(): MoneyFormats {
  const { formatMoney } = useTranslation();
  const { currencyCode } = useCurrentOrg();

  function formatSignedAmount(amountCents: number, direction: LedgerDirection): string {
    return (direction === 'in' ? '+' : '−') + formatMoney(amountCents, currencyCode);
  }

  function formatAmount(amountCents: number): string {
    return amountCents < 0
      ? formatSignedAmount(-amountCents, 'out')
      : formatMoney(amountCents, currencyCode);
  }

  return { formatAmount, formatSignedAmount };
}
