import { parseDecimal } from './decimals';

it.each([
  ['2', 2],
  [' 1,5 ', 1.5],
  ['.25', 0.25],
  ['', NaN],
  ['-1', NaN],
  ['1e3', NaN],
  ['1,000', NaN],
])('parses "%s" as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});
