import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { SelectField } from '@/src/components/form/SelectField';
import { describeReminder } from '@/src/features/events/eventText';
import type { EventValues } from '@/src/features/events/eventValues';
import { useTranslation } from '@/src/i18n';
import { ReminderNotice } from './ReminderNotice';

const TIMED_MINUTES = [0, 5, 10, 15, 30, 60, 24 * 60];
/** Counted back from midnight: 18:00 the day before, then 9:00 one, two and seven days before. */
const ALL_DAY_MINUTES = [6, 15, 39, 159].map((hours) => hours * 60);

export function ReminderField(): ReactElement {
  const localization = useTranslation();
  const { allDay, remindMinutes } = useFormikContext<EventValues>().values;
  const choices = new Set([null, ...(allDay ? ALL_DAY_MINUTES : TIMED_MINUTES), remindMinutes]);

  return (
    <>
      <SelectField
        name="remindMinutes"
        icon="notifications-outline"
        label={localization.t('reminders.reminder')}
        options={[...choices].map((value) => ({
          value,
          label: describeReminder(localization, value, allDay !== null),
        }))}
      />
      {remindMinutes !== null && <ReminderNotice />}
    </>
  );
}
