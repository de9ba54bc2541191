import type { ReactElement } from 'react';
import { object } from 'yup';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { updateConversation } from '@/src/features/chat/conversationWrites';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch } from '@/src/store/hooks';

export function RenameGroupScreen({
  route,
  navigation,
}: RootStackScreenProps<'RenameGroup'>): ReactElement {
  const { group } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const form = useForm({
    initialValues: { title: group.title ?? '' },
    validationSchema: object({ title: createTextSchema(t).required(t('chat.group.nameRequired')) }),
    async onSubmit(changes) {
      const outcome = await dispatch(updateConversation(group, changes));
      showToast(t(`common.saved.${outcome}`));
      navigation.goBack();
    },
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
