import type { ReactElement } from 'react';
import { object } from 'yup';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { updateConversation } from '@/src/features/chat/conversationWrites';
import { useTranslation } from '@/src/i18n';

export function RenameGroupScreen({ route }: RootStackScreenProps<'RenameGroup'>): ReactElement {
  const { group } = route.params;
  const { t } = useTranslation();
  const { saveAndClose } = useWriteActions();
  const form = useForm({
    initialValues: { title: group.title ?? '' },
    validationSchema: object({ title: createTextSchema(t).required(t('chat.group.nameRequired')) }),
    onSubmit: ({ title }) => saveAndClose(updateConversation(group, { title: title.trim() })),
  });

  return (
    <FormScreen title={t('chat.details.rename')} form={form} submitLabel={t('common.save')}>
      <TextField
        name="title"
        label={t('chat.group.name')}
        hint={t('chat.group.renameHint')}
        autoFocus
        onSubmitEditing={form.submitOnce}
      />
    </FormScreen>
  );
}
