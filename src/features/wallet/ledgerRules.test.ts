import { createFormatters } from '@/src/i18n/formatters';
import { createTranslator } from '@/src/i18n/translator';
import { describeEntry, getChartEndMonth } from './ledgerRules';

const { t } = createTranslator('en');
const localization = { t, ...createFormatters('en-US', true, t) };

it.each([
  [{ kind: 'pay', direction: 'in', state: 'pending' }, 'Leo paid you'],
  [{ kind: 'pay', direction: 'out', state: 'declined' }, 'Payment to Leo'],
  [{ kind: 'collect', direction: 'out', state: 'pending' }, 'Request from Leo'],
  [{ kind: 'collect', direction: 'out', state: 'confirmed' }, 'Paid Leo'],
  [{ kind: 'packet_claimed' }, 'Leo’s red packet'],
  [{ kind: 'salary', salaryMonth: '2026-12' }, 'December salary'],
  [{ kind: 'salary', salaryMonth: '2026-12', isAdjustment: true }, 'December salary correction'],
])('describes %j as "%s"', (fields, expectedTitle) => {
  expect(describeEntry({ counterparty: { displayName: 'Leo' }, ...fields }, localization)).toBe(
    expectedTitle,
  );
});

it.each([
  ['2027-01', '2027-01'],
  ['2026-08', '2027-01'],
  ['2026-07', '2026-07'],
  ['2027-02', '2027-07'],
])('shows %s in the chart range that ends with %s', (selectedMonth, expectedMonth) => {
  expect(getChartEndMonth(selectedMonth, '2027-01')).toBe(expectedMonth);
});
