import type { ReactElement } from 'react';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { DateField } from '@/src/components/form/DateField';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { Notice } from '@/src/components/states/Notice';
import {
  createRuleSchema,
  toRuleFields,
  toRuleFormValues,
} from '@/src/features/attendance/ruleForm';
import { createRule, deleteRule, updateRule } from '@/src/features/attendance/rules';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import { DepartmentsField } from './components/DepartmentsField';
import { WeekdaysField } from './components/WeekdaysField';
import { WorkplaceFields } from './components/WorkplaceFields';

export function RuleFormScreen({
  route,
}: RootStackScreenProps<'AttendanceRuleForm'>): ReactElement {
  const { rule, isDefault } = route.params;
  const { t } = useTranslation();
  const org = useCurrentOrg();
  const { saveAndClose, createDeleteButton } = useWriteActions();
  const form = useForm({
    initialValues: toRuleFormValues(rule),
    validationSchema: createRuleSchema(t, isDefault),
    onSubmit(values) {
      const fields = toRuleFields(values);
      return saveAndClose(rule ? updateRule(rule, fields) : createRule(org.id, fields, isDefault));
    },
  });
  const isOvernight = form.values.endTime < form.values.startTime;

  return (
    <FormScreen
      title={t(rule ? 'attendance.rules.edit' : 'attendance.rules.add')}
      form={form}
      submitLabel={t('common.save')}
      actions={[
        rule &&
          createDeleteButton({
            form,
            name: rule.name,
            message: t('attendance.rules.deleteMessage'),
            write: deleteRule(rule),
          }),
      ]}
    >
      {rule && (
        <Notice
          tone="info"
          icon="information-circle-outline"
          text={t('attendance.rules.editHint')}
        />
      )}
      <TextField
        name="name"
        label={t('common.name')}
        placeholder={t('attendance.rules.namePlaceholder')}
        hint={isDefault ? t('attendance.rules.defaultHint') : undefined}
      />
      {!isDefault && (
        <DepartmentsField
          name="departmentIds"
          label={t('departments.title')}
          hint={t('attendance.rules.departmentsHint')}
        />
      )}
      <DateField
        name="startTime"
        mode="time"
        label={t('attendance.rules.startTime')}
        hint={t('attendance.rules.timeZoneHint', { timeZone: org.timeZone.replaceAll('_', ' ') })}
      />
      <DateField
        name="endTime"
        mode="time"
        label={t('attendance.rules.endTime')}
        hint={isOvernight ? t('attendance.rules.overnightHint') : undefined}
      />
      <WeekdaysField
        name="workingWeekdays"
        label={t('attendance.rules.weekdays')}
        hint={t('attendance.rules.weekdaysHint')}
      />
      <WorkplaceFields />
    </FormScreen>
  );
}
