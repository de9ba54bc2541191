import type { ReactElement } from 'react';
import { array, object, string } from 'yup';
import { MemberField } from '@/app/components/members/MemberField';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { DateField } from '@/src/components/form/DateField';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import {
  createTrainingRecords,
  deleteTrainingRecord,
  updateTrainingRecord,
} from '@/src/features/employeeRecords/training';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import { toIsoDate } from '@/src/utils/dates';
import { isDecimalInRange, parseDecimal } from '@/src/utils/decimals';

const MIN_HOURS = 0.01;
const MAX_HOURS = 10_000;

export function TrainingFormScreen({ route }: RootStackScreenProps<'TrainingForm'>): ReactElement {
  const { t } = useTranslation();
  const org = useCurrentOrg();
  const { saveAndClose, createDeleteButton } = useWriteActions();
  const { record, person = record?.user } = route.params;
  const form = useForm({
    initialValues: {
      title: record?.title ?? '',
      date: record?.date ?? toIsoDate(),
      hours: String(record?.hours ?? ''),
      people: person ? [person] : [],
    },
    validationSchema: object({
      title: createTextSchema(t).required(t('records.training.courseRequired')),
      hours: string().test('range', t('records.training.hoursInvalid'), (text) =>
        isDecimalInRange(text, MIN_HOURS, MAX_HOURS),
      ),
      people: array().min(1, t('records.training.attendeesRequired')),
    }),
    onSubmit({ title, date, hours, people }) {
      const fields = { title: title.trim(), date, hours: parseDecimal(hours) };
      return saveAndClose(
        record
          ? updateTrainingRecord(record, fields)
          : createTrainingRecords(org.id, people, fields),
      );
    },
  });

  return (
    <FormScreen
      title={t(record ? 'records.training.edit' : 'records.training.add')}
      subtitle={record?.user.displayName}
      form={form}
      submitLabel={t('common.save')}
      actions={[
        record &&
          createDeleteButton({
            form,
            name: record.title,
            message: t('records.deleteMessage', { name: record.user.displayName }),
            write: deleteTrainingRecord(record),
          }),
      ]}
    >
      <TextField name="title" label={t('records.training.course')} />
      {!record && (
        <MemberField
          name="people"
          label={t('records.training.attendees')}
          hint={t('records.training.attendeesHint')}
        />
      )}
      <DateField name="date" mode="date" label={t('records.training.date')} />
      <TextField name="hours" label={t('records.training.hours')} inputMode="decimal" />
    </FormScreen>
  );
}
