export const MAX_AMOUNT_CENTS = 99_999_999_999;

const ZERO_DECIMAL_CURRENCIES = (
  'AFN ALL BIF CLP COP DJF GNF HUF IDR IQD IRR ISK JPY KMF KPW KRW LAK LBP MGA MMK PKR PYG RWF ' +
  'SLL SOS SYP UGX VND VUV XAF XOF XPF YER'
).split(' ');
const THREE_DECIMAL_CURRENCIES = ['BHD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'];

/**
 * The number of decimals of a currency's minor unit: 2 for USD, 0 for JPY, 3 for KWD. `Intl` takes
 * it from each system's own data, so two phones could read one stored amount 100 times apart.
 */
export function getFractionDigitCount(currencyCode: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currencyCode)) return 0;
  return THREE_DECIMAL_CURRENCIES.includes(currencyCode) ? 3 : 2;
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
