import type { ReactElement } from 'react';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { DateField } from '@/src/components/form/DateField';
import { FormScreen } from '@/src/components/form/FormScreen';
import { SelectField } from '@/src/components/form/SelectField';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import {
  createExceptionRange,
  deleteException,
  updateException,
  useCalendarExceptions,
} from '@/src/features/attendance/calendarExceptions';
import {
  createExceptionSchema,
  type ExceptionFormValues,
} from '@/src/features/attendance/exceptionForm';
import { useOrgClock } from '@/src/features/attendance/useOrgClock';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';

const EXCEPTION_TYPES = ['holiday', 'workday'] as const;

export function CalendarExceptionFormScreen({
  route,
}: RootStackScreenProps<'CalendarExceptionForm'>): ReactElement {
  const { exception } = route.params;
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const { today } = useOrgClock();
  const { saveAndClose, createDeleteButton } = useWriteActions();
  const { data: exceptions = [] } = useCalendarExceptions(today);
  const form = useForm<ExceptionFormValues>({
    initialValues: {
      name: exception?.name ?? '',
      date: exception?.date ?? today,
      type: exception?.type ?? 'holiday',
      lastDate: null,
    },
    validationSchema: createExceptionSchema(t, exceptions),
    onSubmit({ lastDate, ...values }) {
      const fields = { ...values, name: values.name.trim() };
      return saveAndClose(
        exception
          ? updateException(exception, fields)
          : createExceptionRange(orgId, fields, lastDate ?? fields.date),
      );
    },
  });

  return (
    <FormScreen
      title={t(exception ? 'attendance.exceptions.edit' : 'attendance.exceptions.add')}
      form={form}
      submitLabel={t('common.save')}
      actions={[
        exception &&
          createDeleteButton({
            form,
            name: exception.name,
            message: t('attendance.exceptions.deleteMessage'),
            write: deleteException(exception),
          }),
      ]}
    >
      <TextField
        name="name"
        label={t('common.name')}
        placeholder={t('attendance.exceptions.namePlaceholder')}
      />
      <DateField name="date" mode="date" label={t('attendance.exceptions.date')} />
      {!exception && (
        <DateField
          isOptional
          name="lastDate"
          mode="date"
          label={t('attendance.exceptions.lastDate')}
          placeholder={t('attendance.exceptions.singleDay')}
        />
      )}
      <SelectField
        name="type"
        label={t('attendance.exceptions.type')}
        hint={t(`attendance.exceptions.hints.${form.values.type}`)}
        options={EXCEPTION_TYPES.map((value) => ({
          value,
          label: t(`attendance.exceptions.types.${value}`),
        }))}
      />
    </FormScreen>
  );
}
