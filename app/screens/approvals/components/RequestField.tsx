import type { ReactElement } from 'react';
import { AmountField } from '@/app/components/AmountField';
import { AttachmentField } from '@/app/components/media/AttachmentField';
import { DateField } from '@/src/components/form/DateField';
import { SelectField } from '@/src/components/form/SelectField';
import { TextField } from '@/src/components/form/TextField';
import { useTranslation } from '@/src/i18n';
import type { ApprovalField } from '@/src/services/api/generated';

const MAX_ATTACHMENT_COUNT = 9;

interface RequestFieldProps {
  field: ApprovalField;
  /** Replaces storing the value of a date field. */
  onPickDate?: (date: string) => void;
}

/** The control of one template field. Its form path matches the server's field errors. */
export function RequestField({ field, onPickDate }: RequestFieldProps): ReactElement {
  const { t } = useTranslation();
  const { key, label, type, isRequired } = field;
  const fieldProps = {
    name: `values.${key}`,
    label: isRequired ? label : t('approvals.form.optionalLabel', { label }),
  };
  const options = field.options.map((value) => ({
    value,
    label: field.optionLabels?.[value] ?? value,
  }));

  switch (type) {
    case 'text':
      return <TextField {...fieldProps} />;
    case 'number':
      return <TextField {...fieldProps} inputMode="decimal" />;
    case 'money':
      return <AmountField {...fieldProps} />;
    case 'date':
    case 'time':
      return <DateField {...fieldProps} mode={type} isOptional={!isRequired} onPick={onPickDate} />;
    case 'choice':
      return (
        <SelectField
          {...fieldProps}
          options={
            isRequired ? options : [{ value: '', label: t('approvals.form.noChoice') }, ...options]
          }
        />
      );
    case 'attachment':
      return <AttachmentField {...fieldProps} maxCount={MAX_ATTACHMENT_COUNT} />;
  }
}
