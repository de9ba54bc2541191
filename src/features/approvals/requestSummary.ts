import type { FormattedValue } from './useFormattedValues';

/** The amount, or else the dates, followed by the first text: "Jan 6 – Jan 8 · Wedding". */
export function summarizeValues(values: FormattedValue[]): string {
  const amount = values.find(({ type }) => type === 'money');
  const dateTexts = values.filter(({ type }) => type === 'date').map(({ text }) => text);
  const subject =
    values.find(({ type }) => type === 'text') ??
    values.find(({ type }) => type !== 'money' && type !== 'date');

  const leadingText = amount?.text ?? [...new Set(dateTexts)].join(' – ');
  return [leadingText, subject?.text].filter(Boolean).join(' · ');
}
