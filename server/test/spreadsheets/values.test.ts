import { describe, expect, it } from 'vitest';
import { parseAmount } from '../../src/modules/imports/amounts.js';
import { parseDate, parseMonth } from '../../src/modules/imports/dates.js';
import { describeCurrency } from '../../src/modules/spreadsheets/currency.js';

describe('parseDate', () => {
  it.each([
    '2024-03-05',
    '2024/3/5',
    '2024.3.5',
    '2024年3月5日',
    '20240305',
    '２０２４－０３－０５',
    '2024-03-05 00:00:00',
    '2024-03-05T09:30:00Z',
    '05/03/2024',
    '5.3.24',
    '5 Mar 2024',
    '05-Mar-24',
    'March 5th, 2024',
    'Tuesday, March 5, 2024',
  ])('reads %s', (text) => {
    expect(parseDate(text, 'dayFirst')).toBe('2024-03-05');
  });

  it.each(['2023-02-29', '31/04/2024', '45356', '2024', '0024-03-05', '5 Foo 2024', 'soon'])(
    'rejects %s',
    (text) => {
      expect(parseDate(text, 'dayFirst')).toBeUndefined();
    },
  );
});

describe('parseMonth', () => {
  it.each([
    '2027-03',
    '2027/3',
    '2027年3月',
    '202703',
    '03/2027',
    'March 2027',
    'Mar-27',
    '31/03/2027',
  ])('reads %s', (text) => {
    expect(parseMonth(text, 'dayFirst')).toBe('2027-03');
  });

  it.each(['2027-13', '2027.1', '03/04', 'March'])('rejects %s', (text) => {
    expect(parseMonth(text, 'dayFirst')).toBeUndefined();
  });
});

describe('parseAmount', () => {
  it.each([
    ['1,234.50', 'point', 'USD', 123_450],
    ['1.234,50', 'comma', 'EUR', 123_450],
    ['1 234,5 €', 'comma', 'EUR', 123_450],
    ["CHF 1'234.50", 'point', 'CHF', 123_450],
    ['$19.99', 'point', 'USD', 1999],
    ['￥１２３', 'point', 'CNY', 12_300],
    ['1,23,456', 'point', 'INR', 12_345_600],
    ['1.2345E+3', 'point', 'USD', 123_450],
    ['$ -', 'point', 'USD', 0],
    ['1,234', 'point', 'JPY', 1234],
    ['1.234', 'point', 'KWD', 1234],
  ])('reads %s with a decimal %s in %s', (text, separator, currencyCode, expectedCents) => {
    expect(parseAmount(text, separator, describeCurrency(currencyCode))).toBe(expectedCents);
  });

  it.each(['-5', '(5)', '1,23', '0,500', '1.2.3', '€5', 'NaN', 'about 5'])('rejects %s', (text) => {
    expect(parseAmount(text, 'point', describeCurrency('USD'))).toBeUndefined();
  });
});
