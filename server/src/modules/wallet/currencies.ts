const ZERO_DECIMAL_CURRENCIES = (
  'AFN ALL BIF CLP COP DJF GNF HUF IDR IQD IRR ISK JPY KMF KPW KRW LAK LBP MGA MMK PKR PYG RWF ' +
  'SLL SOS SYP UGX VND VUV XAF XOF XPF YER'
).split(' ');
const THREE_DECIMAL_CURRENCIES = ['BHD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'];

/** Must equal the app's table. The counts in `Intl` differ between releases of Node. */
export function getFractionDigitCount(currencyCode: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currencyCode)) return 0;
  return THREE_DECIMAL_CURRENCIES.includes(currencyCode) ? 3 : 2;
}
