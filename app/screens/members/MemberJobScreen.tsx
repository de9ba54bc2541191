import type { ReactElement } from 'react';
import { object } from 'yup';
import { JobFields } from '@/app/components/members/JobFields';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/src/components/form/FormScreen';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { useDepartmentTree } from '@/src/features/departments/useDepartmentTree';
import { updateMemberJob } from '@/src/features/members/jobWrites';
import { useTranslation } from '@/src/i18n';

export function MemberJobScreen({ route }: RootStackScreenProps<'MemberJob'>): ReactElement {
  const { t } = useTranslation();
  const { saveAndClose } = useWriteActions();
  const { data: departments } = useDepartmentTree();
  const { member } = route.params;
  const form = useForm({
    initialValues: { departmentId: member.departmentId, position: member.position ?? '' },
    validationSchema: object({ position: createTextSchema(t) }),
    onSubmit({ departmentId, position }) {
      const department = departments?.find(({ id }) => id === departmentId);
      return saveAndClose(
        updateMemberJob(member, { departmentId, position: position.trim() || null }, department),
      );
    },
  });

  return (
    <FormScreen title={member.displayName} form={form} submitLabel={t('common.save')}>
      <JobFields />
    </FormScreen>
  );
}
