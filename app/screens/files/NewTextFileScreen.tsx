import type { ReactElement } from 'react';
import { object } from 'yup';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { MAX_NAME_LENGTH } from '@/src/constants/limits';
import { addMissingExtension, TEXT_EXTENSIONS } from '@/src/features/files/fileRules';
import { createTextFile } from '@/src/features/files/treeWrites';
import { useTranslation } from '@/src/i18n';
import { createFileTextSchema, FileTextField } from './components/FileTextField';

export function NewTextFileScreen({ route }: RootStackScreenProps<'NewTextFile'>): ReactElement {
  const { location, format } = route.params;
  const { t } = useTranslation();
  const { saveAndClose } = useWriteActions();
  const extension = TEXT_EXTENSIONS[format];

  const form = useForm({
    initialValues: { name: '', text: '' },
    validationSchema: object({
      name: createTextSchema(t, MAX_NAME_LENGTH - extension.length).required(
        t('files.nameRequired'),
      ),
      text: createFileTextSchema(t),
    }),
    onSubmit: ({ name, text }) =>
      saveAndClose(createTextFile(location, addMissingExtension(name.trim(), format), text)),
  });

  return (
    <FormScreen title={t(`files.add.${format}`)} form={form} submitLabel={t('common.create')}>
      <TextField
        autoFocus
        name="name"
        label={t('files.name')}
        hint={t('files.extensionHint', { extension })}
      />
      <FileTextField isMarkdown={format === 'markdown'} />
    </FormScreen>
  );
}
