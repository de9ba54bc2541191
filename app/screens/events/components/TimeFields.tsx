import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { RowGroup } from '@/src/components/Card';
import { DateField } from '@/src/components/form/DateField';
import { SwitchRow } from '@/src/components/form/SwitchField';
import { getLocalRange } from '@/src/features/events/eventTime';
import { moveEventStart, setAllDay, type EventValues } from '@/src/features/events/eventValues';
import { useTranslation } from '@/src/i18n';

export function TimeFields(): ReactElement {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<EventValues>();
  const isAllDay = values.allDay !== null;
  const mode = isAllDay ? 'date' : 'datetime';
  const { startAt, endAt } = getLocalRange(values);

  function moveStart(start: string): void {
    void setValues(moveEventStart(values, start));
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="sunny-outline"
          title={t('events.allDay')}
          value={isAllDay}
          onChange={(isOn) => setValues(setAllDay(values, isOn))}
        />
      </RowGroup>
      <DateField
        name={isAllDay ? 'allDay.startDate' : 'startAt'}
        mode={mode}
        label={t('events.form.start')}
        // The end follows the start, unless the user is correcting a reversed range.
        onPick={endAt > startAt ? moveStart : undefined}
      />
      <DateField
        name={isAllDay ? 'allDay.endDate' : 'endAt'}
        mode={mode}
        label={t('events.form.end')}
      />
    </>
  );
}
