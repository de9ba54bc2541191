import { useState, type ReactElement } from 'react';
import { object } from 'yup';
import { AddPeopleSheet } from '@/app/components/departments/AddPeopleSheet';
import { DepartmentField } from '@/app/components/departments/DepartmentField';
import { MemberField } from '@/app/components/members/MemberField';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Button } from '@/src/components/Button';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import {
  createDepartment,
  deleteDepartment,
  updateDepartment,
} from '@/src/features/departments/departmentWrites';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';

export function DepartmentFormScreen({
  route,
}: RootStackScreenProps<'DepartmentForm'>): ReactElement {
  const { t } = useTranslation();
  const org = useCurrentOrg();
  const { saveAndClose, createDeleteButton } = useWriteActions();
  const { department } = route.params;
  const [isAddingPeople, setIsAddingPeople] = useState(false);
  const form = useForm({
    initialValues: {
      name: department?.name ?? '',
      parentId: department?.parentId ?? route.params.parentId ?? null,
      heads: department?.head ? [department.head] : [],
    },
    validationSchema: object({ name: createTextSchema(t).required(t('departments.nameRequired')) }),
    onSubmit({ name, parentId, heads }) {
      const fields = { name: name.trim(), parentId, head: heads[0] ?? null };
      return saveAndClose(
        department ? updateDepartment(department, fields) : createDepartment(org.id, fields),
      );
    },
  });

  return (
    <FormScreen
      title={t(department ? 'departments.edit' : 'departments.add')}
      form={form}
      submitLabel={t('common.save')}
      actions={[
        department &&
          createDeleteButton({
            form,
            name: department.name,
            message: t('departments.deleteMessage'),
            write: deleteDepartment(department),
          }),
      ]}
    >
      <TextField name="name" label={t('common.name')} autoCapitalize="words" />
      <DepartmentField
        name="parentId"
        label={t('departments.parent')}
        noneLabel={t('departments.topLevel')}
        excludedId={department?.id}
      />
      <MemberField
        name="heads"
        label={t('departments.head')}
        hint={t('departments.headHint')}
        isSingle
        isOptional
      />
      {department && (
        <>
          <Button
            variant="surface"
            icon="person-add-outline"
            label={t('departments.addPeople')}
            onPress={() => setIsAddingPeople(true)}
          />
          <AddPeopleSheet
            department={department}
            isVisible={isAddingPeople}
            onClose={() => setIsAddingPeople(false)}
          />
        </>
      )}
    </FormScreen>
  );
}
