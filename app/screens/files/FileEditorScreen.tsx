import type { ReactElement } from 'react';
import { object } from 'yup';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/src/components/form/FormScreen';
import { useForm } from '@/src/components/form/useForm';
import { Notice } from '@/src/components/states/Notice';
import { saveFileText } from '@/src/features/files/contentWrites';
import { useFileItem } from '@/src/features/files/useFiles';
import { getPreviewFormat } from '@/src/features/preview/previewFormat';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import { createFileTextSchema, FileTextField } from './components/FileTextField';

export function FileEditorScreen({
  navigation,
  route,
}: RootStackScreenProps<'FileEditor'>): ReactElement {
  const { item } = route.params;
  const { t } = useTranslation();
  const { saveAndClose } = useWriteActions();
  const { id: userId } = useCurrentUser();
  const latestItem = useFileItem(item.id).data ?? item;
  const isOutdated = latestItem.version > item.version && latestItem.updatedBy !== userId;
  const format = getPreviewFormat({ name: item.name, mime: item.mime ?? '' });
  const initialText = item.content?.text ?? '';

  const form = useForm({
    initialValues: { text: initialText },
    validationSchema: object({ text: createFileTextSchema(t) }),
    async onSubmit({ text }) {
      if (text === initialText) navigation.goBack();
      else await saveAndClose(saveFileText(item, text));
    },
  });

  return (
    <FormScreen title={item.name} form={form} submitLabel={t('common.save')}>
      {isOutdated && (
        <Notice
          tone="warning"
          text={t('files.conflict.upcoming', { name: latestItem.lastEditor.displayName })}
        />
      )}
      <FileTextField isMarkdown={format === 'markdown'} />
    </FormScreen>
  );
}
