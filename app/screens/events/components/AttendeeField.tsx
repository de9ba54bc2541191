import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { MemberField } from '@/app/components/members/MemberField';
import { Column } from '@/src/components/Layout';
import { Notice } from '@/src/components/states/Notice';
import type { EventValues } from '@/src/features/events/eventValues';
import { useBusyAttendees } from '@/src/features/events/useBusyAttendees';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';

export function AttendeeField({ editedEventId }: { editedEventId?: string }): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { values } = useFormikContext<EventValues>();
  const busyNames = useBusyAttendees(values, editedEventId).map(({ displayName }) => displayName);

  return (
    <Column gap="sm">
      <MemberField name="attendees" label={t('events.form.attendees')} excludedIds={[user.id]} />
      {busyNames.length > 0 && (
        <Notice
          tone="warning"
          icon="time-outline"
          text={t('events.form.busy', {
            count: busyNames.length,
            names: busyNames.join(t('common.listSeparator')),
          })}
        />
      )}
    </Column>
  );
}
