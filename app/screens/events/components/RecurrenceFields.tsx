import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { DateField } from '@/src/components/form/DateField';
import { SelectField } from '@/src/components/form/SelectField';
import type { EventValues } from '@/src/features/events/eventValues';
import { useTranslation } from '@/src/i18n';

const FREQUENCIES = [null, 'daily', 'weekly', 'monthly'] as const;

export function RecurrenceFields(): ReactElement {
  const { t } = useTranslation();
  const { values } = useFormikContext<EventValues>();
  return (
    <>
      <SelectField
        name="recurrence.frequency"
        icon="repeat"
        label={t('events.repeat')}
        options={FREQUENCIES.map((value) => ({
          value,
          label: t(`events.frequencies.${value ?? 'never'}`),
        }))}
      />
      {values.recurrence.frequency && (
        <DateField name="recurrence.until" mode="date" label={t('events.form.until')} />
      )}
    </>
  );
}
