export const MAX_AMOUNT_CENTS = 99_999_999_999;

/** The number of decimals of a currency's minor unit: 2 for USD, 0 for JPY, 3 for KWD. */
export function getFractionDigitCount(currencyCode: string): number {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency: currencyCode });
  return format.resolvedOptions().maximumFractionDigits ?? 2;
}

/**
 * Converts a typed amount to minor units without floating-point arithmetic. Accepts "." and
 * `decimalSeparator`. Returns null for anything else, such as grouping or too many decimals.
 */
export function parseAmount(
  text: string,
  currencyCode: string,
  decimalSeparator: string,
): number | null {
  const digitCount = getFractionDigitCount(currencyCode);
  const normalizedText = text.normalize('NFKC').trim().replace(decimalSeparator, '.');
  const [, whole = '', fraction = ''] = /^(\d{0,12})(?:\.(\d*))?$/.exec(normalizedText) ?? [];
  if (whole + fraction === '' || fraction.length > digitCount) return null;

  return Number(whole + fraction.padEnd(digitCount, '0'));
}

/** The inverse of `parseAmount`, for an input's initial value. */
export function formatAmountInput(
  amountCents: number,
  currencyCode: string,
  decimalSeparator: string,
): string {
  const digitCount = getFractionDigitCount(currencyCode);
  return (amountCents / 10 ** digitCount).toFixed(digitCount).replace('.', decimalSeparator);
}
