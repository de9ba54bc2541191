import type { ReactElement } from 'react';
import { object } from 'yup';
import { JobFields } from '@/app/components/members/JobFields';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { RowGroup } from '@/src/components/Card';
import { DateField } from '@/src/components/form/DateField';
import { FormScreen } from '@/src/components/form/FormScreen';
import { SelectField } from '@/src/components/form/SelectField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { ListRow } from '@/src/components/ListRow';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { useDepartmentTree } from '@/src/features/departments/useDepartmentTree';
import { EMPLOYEE_STATUSES, EMPLOYMENT_TYPES } from '@/src/features/members/employment';
import { updateEmployee } from '@/src/features/members/jobWrites';
import { toUserSummary } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import { useUpdateEmployeeMutation, type UpdateEmployeeApiArg } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';
import { pickChangedFields } from '@/src/utils/changedFields';

export function EmployeeFormScreen({
  route,
  navigation,
}: RootStackScreenProps<'EmployeeForm'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const { saveAndClose } = useWriteActions();
  const { data: departments } = useDepartmentTree();
  const [updateEmployeeOnline] = useUpdateEmployeeMutation();
  const { employee } = route.params;
  const {
    orgId,
    userId,
    displayName: name,
    departmentId,
    hireDate,
    employmentType,
    status,
  } = employee;
  const person = toUserSummary(employee);
  const statuses = EMPLOYEE_STATUSES.filter(
    (value) => value !== 'left' || employee.canChangeAccess,
  );

  async function reinstateEmployee(body: UpdateEmployeeApiArg['body']): Promise<void> {
    await updateEmployeeOnline({ orgId, userId, body }).unwrap();
    showToast(t('members.reinstate.done', { name }));
    navigation.goBack();
  }

  const form = useForm({
    initialValues: {
      departmentId,
      position: employee.position ?? '',
      hireDate,
      employmentType,
      status,
    },
    validationSchema: object({ position: createTextSchema(t) }),
    async onSubmit(values) {
      const body = pickChangedFields(employee, {
        ...values,
        position: values.position.trim() || null,
      });
      const { status: newStatus, ...otherChanges } = body;
      if (status === 'left' && newStatus) return reinstateEmployee(body);

      const department = departments?.find(({ id }) => id === values.departmentId);
      if (newStatus !== 'left') return saveAndClose(updateEmployee(employee, body, department));

      if (Object.keys(otherChanges).length > 0) {
        await dispatch(updateEmployee(employee, otherChanges, department));
      }
      navigation.replace('Offboarding', { person });
    },
  });

  return (
    <FormScreen title={name} form={form} submitLabel={t('common.save')}>
      <JobFields />
      <DateField name="hireDate" mode="date" label={t('hr.hireDate')} />
      <SelectField
        name="employmentType"
        label={t('hr.employmentType')}
        icon="time-outline"
        options={EMPLOYMENT_TYPES.map((value) => ({ value, label: t(`hr.types.${value}`) }))}
      />
      <SelectField
        name="status"
        label={t('hr.status')}
        icon="flag-outline"
        options={statuses.map((value) => ({ value, label: t(`hr.statuses.${value}`) }))}
      />
      <RowGroup>
        <ListRow
          icon="school-outline"
          title={t('records.training.title')}
          hasChevron
          onPress={() => navigation.navigate('TrainingRecords', { person })}
        />
        <ListRow
          icon="trending-up"
          title={t('records.performance.title')}
          hasChevron
          onPress={() => navigation.navigate('PerformanceRecords', { person })}
        />
      </RowGroup>
    </FormScreen>
  );
}
