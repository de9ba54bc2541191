import type { ReactElement } from 'react';
import { TextField } from '@/src/components/form/TextField';
import { useTranslation } from '@/src/i18n';
import { DepartmentField } from '../departments/DepartmentField';

/** Edits the form values `departmentId` and `position`. */
export function JobFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <DepartmentField name="departmentId" label={t('departments.department')} />
      <TextField name="position" label={t('members.position')} autoCapitalize="sentences" />
    </>
  );
}
