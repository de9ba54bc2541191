import { getFractionDigitCount } from '../wallet/currencies.js';

export interface Currency {
  decimalCount: number;
  /** What may stand before or after an amount, in lower case, longest first. */
  symbols: string[];
}

const INFORMAL_SYMBOLS: Record<string, string[]> = { CNY: ['RMB', '元'], TWD: ['元'], JPY: ['円'] };

export function describeCurrency(currencyCode: string): Currency {
  const formats = (['code', 'symbol', 'narrowSymbol'] as const).map(
    (currencyDisplay) =>
      new Intl.NumberFormat('en', { style: 'currency', currency: currencyCode, currencyDisplay }),
  );
  const symbols = formats
    .flatMap((format) => format.formatToParts(0))
    .filter((part) => part.type === 'currency')
    .map((part) => part.value)
    .concat(INFORMAL_SYMBOLS[currencyCode] ?? [])
    .map((symbol) => symbol.toLowerCase())
    .sort((first, second) => second.length - first.length);
  return { decimalCount: getFractionDigitCount(currencyCode), symbols };
}
