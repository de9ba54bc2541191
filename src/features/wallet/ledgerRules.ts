import dayjs from 'dayjs';
import type { Localization } from '@/src/i18n';
import type { LedgerEntry } from '@/src/services/api/generated';
import { addMonths } from '@/src/utils/months';

const CHART_MONTH_COUNT = 6;

/** A declined or cancelled entry stays in the ledger but never counts. */
export function isVoidEntry({ state }: LedgerEntry): boolean {
  return state === 'declined' || state === 'cancelled';
}

export function describeEntry(
  entry: LedgerEntry,
  { t, formatWithOptions }: Pick<Localization, 't' | 'formatWithOptions'>,
): string {
  const { kind, direction, state } = entry;
  const name = entry.counterparty?.displayName ?? '';

  if (kind === 'pay' || kind === 'collect') {
    const isPaid = state === 'confirmed' || (kind === 'pay' && state === 'pending');
    return t(`wallet.titles.${isPaid ? 'paid' : kind}.${direction}`, { name });
  }
  if (kind === 'salary') {
    const month = formatWithOptions(entry.salaryMonth ?? entry.at, { month: 'long' });
    return t(entry.isAdjustment ? 'wallet.titles.adjustment' : 'wallet.titles.salary', { month });
  }
  return t(`wallet.titles.${kind}`, { name });
}

/** The chart shows fixed ranges of months, counted from `currentMonth`, so a selection keeps its bars still. */
export function getChartEndMonth(selectedMonth: string, currentMonth: string): string {
  const monthOffset = dayjs(selectedMonth).diff(currentMonth, 'month');
  return addMonths(currentMonth, Math.ceil(monthOffset / CHART_MONTH_COUNT) * CHART_MONTH_COUNT);
}
