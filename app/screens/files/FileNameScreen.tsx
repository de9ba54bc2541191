import type { ReactElement } from 'react';
import { object } from 'yup';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { createFolder, renameFileItem } from '@/src/features/files/treeWrites';
import { useTranslation } from '@/src/i18n';

export function FileNameScreen({
  route: { params },
}: RootStackScreenProps<'FileName'>): ReactElement {
  const { t } = useTranslation();
  const { saveAndClose } = useWriteActions();
  const isRename = 'item' in params;

  const form = useForm({
    initialValues: { name: isRename ? params.item.name : '' },
    validationSchema: object({ name: createTextSchema(t).required(t('files.nameRequired')) }),
    onSubmit(values) {
      const name = values.name.trim();
      return saveAndClose(
        isRename ? renameFileItem(params.item, name) : createFolder(params.location, name),
      );
    },
  });

  return (
    <FormScreen
      title={t(isRename ? 'files.rename' : 'files.add.folder')}
      form={form}
      submitLabel={t(isRename ? 'common.save' : 'common.create')}
    >
      <TextField
        autoFocus
        name="name"
        label={t('files.name')}
        hint={t('files.nameHint')}
        enterKeyHint="done"
        onSubmitEditing={form.submitOnce}
      />
    </FormScreen>
  );
}
