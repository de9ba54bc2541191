import type { ReactElement } from 'react';
import { object } from 'yup';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { CountedTextField } from '@/src/components/form/CountedTextField';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { MAX_MESSAGE_LENGTH } from '@/src/constants/limits';
import { useTranslation } from '@/src/i18n';
import { useSendNote } from './useSendNote';

export function ShortenNoteScreen({
  navigation,
  route,
}: RootStackScreenProps<'ShortenNote'>): ReactElement {
  const { conversation, note } = route.params;
  const { t } = useTranslation();
  const sendNote = useSendNote();
  const form = useForm({
    initialValues: note,
    validationSchema: object({
      title: createTextSchema(t),
      body: createTextSchema(t, MAX_MESSAGE_LENGTH).required(t('notes.share.textRequired')),
    }),
    async onSubmit(shortenedNote) {
      await sendNote(conversation, shortenedNote);
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('notes.share.chat')}
      subtitle={conversation.title}
      form={form}
      submitLabel={t('common.send')}
    >
      <TextField name="title" label={t('notes.titleField')} />
      <CountedTextField
        name="body"
        label={t('notes.share.text')}
        maxLength={MAX_MESSAGE_LENGTH}
        describeExcess={(count) => t('notes.share.tooLong', { count })}
      />
    </FormScreen>
  );
}
