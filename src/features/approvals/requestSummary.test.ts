import { summarizeValues } from './requestSummary';

const AMOUNT = { type: 'money', text: '$5.00' };
const FIRST_DATE = { type: 'date', text: 'Jan 6' };
const LAST_DATE = { type: 'date', text: 'Jan 8' };
const CHOICE = { type: 'choice', text: 'Whole day' };
const REASON = { type: 'text', text: 'Wedding' };

it.each([
  ['$5.00 · Wedding', [FIRST_DATE, REASON, AMOUNT]],
  ['Jan 6 – Jan 8 · Wedding', [FIRST_DATE, LAST_DATE, CHOICE, REASON]],
  ['Jan 6 · Whole day', [FIRST_DATE, FIRST_DATE, CHOICE]],
])('summarizes values as "%s"', (expectedText, values) => {
  expect(summarizeValues(values)).toBe(expectedText);
});
