import { useCalendars } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { getStartDate } from '@/src/features/events/eventTime';
import {
  buildNewEventValues,
  toEventValues,
  type EventValues,
} from '@/src/features/events/eventValues';
import { createEvent, editEvent } from '@/src/features/events/eventWrites';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useCurrentUser } from '@/src/features/profile/profile';
import { parseRoomConflict } from '@/src/features/rooms/roomConflict';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch } from '@/src/store/hooks';
import { generateId } from '@/src/utils/ids';
import { AttendeeField } from './components/AttendeeField';
import { RecurrenceFields } from './components/RecurrenceFields';
import { ReminderField } from './components/ReminderField';
import { RoomConflictSheet } from './components/RoomConflictSheet';
import { RoomField } from './components/RoomField';
import { TimeFields } from './components/TimeFields';
import { createEventSchema } from './eventSchema';

export function EventFormScreen({
  navigation,
  route,
}: RootStackScreenProps<'EventForm'>): ReactElement {
  const { event, scope = 'single', range, room } = route.params;
  const isSingleOccurrence = Boolean(event?.recurrence) && scope === 'single';
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const [{ timeZone }] = useCalendars();
  const org = useCurrentOrg();
  const owner = useCurrentUser();
  const [initialValues] = useState(() =>
    event ? toEventValues(event) : buildNewEventValues(range, room),
  );
  // A queued booking that the server refused opens with its alternatives.
  const [refusal, setRefusal] = useState({
    conflict: parseRoomConflict(event?.outboxEntry?.error),
    values: initialValues,
  });
  const [isConflictVisible, setIsConflictVisible] = useState(refusal.conflict !== undefined);

  /** Returns to the schedule on the event's date, or else to the screen that opened the form. */
  function closeForm(values: EventValues): void {
    const isOverSchedule = navigation.getState().routes.at(-2)?.name === 'Schedule';
    if (isOverSchedule) navigation.popTo('Schedule', { date: getStartDate(values) });
    else navigation.goBack();
  }

  const form = useForm<EventValues>({
    initialValues,
    validationSchema: createEventSchema(t),
    async onSubmit(values) {
      const identity = {
        id: generateId(),
        orgId: org.id,
        owner,
        timeZone: timeZone ?? org.timeZone,
      };
      const write = event ? editEvent(event, values, scope) : createEvent(identity, values);
      try {
        showToast(t(`common.saved.${await dispatch(write)}`));
        closeForm(values);
      } catch (error) {
        setRefusal({ conflict: parseRoomConflict(error), values });
        setIsConflictVisible(true);
        throw error;
      }
    },
  });

  function applyAlternative(changes: Partial<EventValues>): void {
    form.setStatus(undefined);
    void form.setValues({ ...form.values, ...changes });
  }

  return (
    <FormScreen
      title={t(event ? 'events.edit' : 'events.new')}
      subtitle={event?.recurrence ? t(`events.scopes.${scope}`) : undefined}
      form={form}
      submitLabel={t(event ? 'common.save' : 'events.form.create')}
    >
      <TextField
        name="title"
        label={t('events.form.title')}
        placeholder={t('events.form.titlePlaceholder')}
      />
      <TimeFields />
      <AttendeeField editedEventId={event?.id} isSingleOccurrence={isSingleOccurrence} />
      <RoomField editedEventId={event?.id} />
      <TextField
        name="location"
        icon="location-outline"
        label={t('events.location')}
        placeholder={t('events.form.locationPlaceholder')}
      />
      {!isSingleOccurrence && <RecurrenceFields />}
      <ReminderField />
      {refusal.conflict && (
        <RoomConflictSheet
          isVisible={isConflictVisible}
          onClose={() => setIsConflictVisible(false)}
          conflict={refusal.conflict}
          refusedTime={refusal.values}
          onChoose={applyAlternative}
        />
      )}
    </FormScreen>
  );
}
