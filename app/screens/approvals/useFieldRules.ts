import { array, string, type Schema } from 'yup';
import { useAmountRules } from '@/app/components/AmountField';
import { createTextSchema } from '@/src/components/form/validation';
import { useTranslation } from '@/src/i18n';
import type { ApprovalField, ApprovalRequest, Attachment } from '@/src/services/api/generated';

const MAX_TEXT_LENGTH = 5000;
const NUMBER_PATTERN = /^-?(\d{1,15}\.?\d*|\.\d+)$/;
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const TIME_PATTERN = /^\d{2}:\d{2}$/;

type FieldValue = ApprovalRequest['values'][string];
/** What a field's control holds: its text, or its files. */
export type FieldInput = string | Attachment[] | null;

interface FieldRules {
  createFieldSchema: (field: ApprovalField) => Schema;
  /** Drops a prefilled `value` that no longer fits `field`, as after an edit of the template. */
  toFieldInput: (field: ApprovalField, value: FieldValue | undefined) => FieldInput;
  toFieldValue: (field: ApprovalField, input: FieldInput | undefined) => FieldValue;
}

export function useFieldRules(): FieldRules {
  const { t, decimalSeparator } = useTranslation();
  const { createAmountSchema, parseCents, formatCents } = useAmountRules();

  function normalizeNumber(text: string): string {
    return text.normalize('NFKC').trim().replace(decimalSeparator, '.');
  }

  function createFieldSchema({ type, isRequired }: ApprovalField): Schema {
    if (type === 'attachment') {
      return array().min(isRequired ? 1 : 0, t('approvals.form.fileRequired'));
    }

    const schema = {
      text: createTextSchema(t, MAX_TEXT_LENGTH),
      number: string()
        .trim()
        .test(
          'number',
          t('approvals.form.numberInvalid'),
          (text) => !text || NUMBER_PATTERN.test(normalizeNumber(text)),
        ),
      money: createAmountSchema(0),
      date: string().nullable(),
      time: string().nullable(),
      choice: string(),
    }[type];
    return isRequired ? schema.required(t('approvals.form.required')) : schema;
  }

  function toFieldInput(
    { type, options }: ApprovalField,
    value: FieldValue | undefined,
  ): FieldInput {
    const text = typeof value === 'string' ? value : '';
    switch (type) {
      case 'attachment':
        return Array.isArray(value) ? value : [];
      case 'money':
        return typeof value === 'number' ? formatCents(value) : '';
      case 'number':
        return typeof value === 'number' ? String(value).replace('.', decimalSeparator) : '';
      case 'date':
        return DATE_PATTERN.test(text) ? text : null;
      case 'time':
        return TIME_PATTERN.test(text) ? text : null;
      case 'choice':
        return options.includes(text) ? text : '';
      case 'text':
        return text;
    }
  }

  function toFieldValue({ type }: ApprovalField, input: FieldInput | undefined): FieldValue {
    if (Array.isArray(input)) return input;
    const text = input?.trim() ?? '';
    if (text === '') return text;
    if (type === 'money') return parseCents(text);
    return type === 'number' ? Number(normalizeNumber(text)) : text;
  }

  return { createFieldSchema, toFieldInput, toFieldValue };
}
