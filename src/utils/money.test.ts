import { parseAmount } from './money';

it.each([
  ['19.99', 'USD', '.', 1999],
  ['19,99', 'EUR', ',', 1999],
  ['.5', 'USD', '.', 50],
  ['１２', 'JPY', '.', 12],
  ['1.234', 'KWD', '.', 1234],
  ['15000', 'IDR', ',', 15000],
  ['1.5', 'JPY', '.', null],
  ['1,234', 'USD', '.', null],
  ['1.234', 'EUR', ',', null],
  ['-1', 'USD', '.', null],
  ['', 'USD', '.', null],
])(
  'parses "%s" in %s with the separator "%s" as %s',
  (text, currencyCode, separator, expectedAmount) => {
    expect(parseAmount(text, currencyCode, separator)).toBe(expectedAmount);
  },
);
