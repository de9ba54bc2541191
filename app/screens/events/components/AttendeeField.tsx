import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { MemberField } from '@/app/components/members/MemberField';
import { Column } from '@/src/components/Layout';
import { Notice } from '@/src/components/states/Notice';
import { omitRecurrence, type EventValues } from '@/src/features/events/eventValues';
import { useBusyAttendees } from '@/src/features/events/useBusyAttendees';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';

interface AttendeeFieldProps {
  editedEventId: string | undefined;
  /** The form edits one occurrence of a series, so the others are not checked. */
  isSingleOccurrence: boolean;
}

export function AttendeeField({
  editedEventId,
  isSingleOccurrence,
}: AttendeeFieldProps): ReactElement {
  const { t, formatDate } = useTranslation();
  const user = useCurrentUser();
  const { values } = useFormikContext<EventValues>();
  const { attendees, firstSeriesDate } = useBusyAttendees(
    isSingleOccurrence ? omitRecurrence(values) : values,
    editedEventId,
  );

  function describeConflict(): string {
    const count = attendees.length;
    const names = attendees.map(({ displayName }) => displayName).join(t('common.listSeparator'));
    if (!firstSeriesDate) return t('events.form.busy', { count, names });
    return t('events.form.busyInSeries', { count, names, date: formatDate(firstSeriesDate) });
  }

  return (
    <Column gap="sm">
      <MemberField name="attendees" label={t('events.form.attendees')} excludedIds={[user.id]} />
      {attendees.length > 0 && (
        <Notice tone="warning" icon="time-outline" text={describeConflict()} />
      )}
    </Column>
  );
}
