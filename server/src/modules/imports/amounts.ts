import type { Currency } from '../spreadsheets/currency.js';
import type { DecimalSeparator } from './schemas.js';

/** Each captures the integer part, the fraction and the exponent. Groups of 2 digits are Indian. */
const AMOUNT_PATTERNS: Record<DecimalSeparator, RegExp> = {
  point: /^(\d+|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d+))?(?:e([+-]?\d{1,2}))?$/,
  comma: /^(\d+|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d+))?(?:e([+-]?\d{1,2}))?$/,
};

function removeCurrencySymbol(text: string, { symbols }: Currency): string {
  const symbol = symbols.find(
    (candidate) => text.startsWith(candidate) || text.endsWith(candidate),
  );
  return symbol ? text.replace(symbol, '').trim() : text;
}

/** Converts to minor units without rounding, but removes the error of binary floating point. */
export function toMinorUnits(amount: number, { decimalCount }: Currency): number {
  return Number((amount * 10 ** decimalCount).toPrecision(14));
}

/** Returns unrounded minor units, or undefined unless `text` is a non-negative amount of `currency`. */
export function parseAmount(
  text: string,
  separator: DecimalSeparator,
  currency: Currency,
): number | undefined {
  const numberText = removeCurrencySymbol(text.normalize('NFKC').toLowerCase(), currency);
  // The accounting format of spreadsheet programs writes zero as a dash.
  if (numberText === '-') return 0;

  const [, integer, fraction = '0', exponent = '0'] =
    AMOUNT_PATTERNS[separator].exec(numberText) ?? [];
  if (integer === undefined) return undefined;
  return toMinorUnits(Number(`${integer.replace(/\D/g, '')}.${fraction}e${exponent}`), currency);
}
