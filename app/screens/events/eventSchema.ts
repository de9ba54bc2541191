import { array, object, string, type Schema } from 'yup';
import { createTextSchema } from '@/src/components/form/validation';
import { findTimeError } from '@/src/features/events/eventValues';
import type { Translate } from '@/src/i18n';
import type { RecurrenceFrequency } from '@/src/services/api/generated';

const MAX_ATTENDEE_COUNT = 200;

export function createEventSchema(t: Translate): Schema {
  return object({
    title: createTextSchema(t).required(t('events.form.titleRequired')),
    location: createTextSchema(t),
    attendees: array().max(
      MAX_ATTENDEE_COUNT,
      t('events.form.tooManyAttendees', { max: MAX_ATTENDEE_COUNT }),
    ),
    startAt: string().required(),
    endAt: string().required(),
    allDay: object({ startDate: string().required(), endDate: string().required() }).nullable(),
    recurrence: object({
      frequency: string<RecurrenceFrequency>().defined().nullable(),
      until: string().required(),
    }),
  }).test('time', (values, { createError }) => {
    const error = findTimeError(values);
    return error ? createError({ path: error.path, message: t(error.messageKey) }) : true;
  });
}
