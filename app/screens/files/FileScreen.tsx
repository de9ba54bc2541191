import type { ReactElement } from 'react';
import { DocumentPreview } from '@/app/components/media/preview/DocumentPreview';
import { OpenInButton } from '@/app/components/media/preview/OpenInButton';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Button } from '@/src/components/Button';
import { Screen } from '@/src/components/screen/Screen';
import { isAccessError } from '@/src/components/states/ErrorState';
import { Notice } from '@/src/components/states/Notice';
import { QueryView } from '@/src/components/states/QueryView';
import type { LocalFileDetail } from '@/src/features/files/fileRules';
import { useFileItem } from '@/src/features/files/useFiles';
import { useTranslation, type Translate } from '@/src/i18n';
import { useFileMenu } from './useFileMenu';

function describeVersion(t: Translate, item: LocalFileDetail): string {
  if (item.editSession) return t('files.unsentEdit');
  return `${t('files.version', { version: item.version })} · ${item.lastEditor.displayName}`;
}

export function FileScreen({ navigation, route }: RootStackScreenProps<'File'>): ReactElement {
  const { fileItemId } = route.params;
  const { t } = useTranslation();
  const query = useFileItem(fileItemId);
  const { showFileMenu, isSharing, chatPicker } = useFileMenu(navigation.goBack);
  const item = isAccessError(query.error) ? undefined : query.data;
  const attachment = item?.attachment && { ...item.attachment, name: item.name };
  const replacedVersion = item?.replacedVersion;

  const footer =
    item?.content?.status === 'editable' ? (
      <Button
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('FileEditor', { item })}
      />
    ) : (
      attachment && <OpenInButton attachment={attachment} />
    );

  return (
    <Screen
      title={item?.name ?? t('media.file')}
      subtitle={isSharing ? t('files.downloading') : item && describeVersion(t, item)}
      actions={[
        item && {
          icon: 'ellipsis-horizontal',
          label: t('common.more'),
          onPress: () => showFileMenu(item),
        },
      ]}
      footer={footer}
    >
      {replacedVersion && (
        <Notice
          isBanner
          tone="warning"
          text={t('files.conflict.replaced', {
            name: replacedVersion.author.displayName,
            version: replacedVersion.version,
          })}
          action={{
            label: t('common.view'),
            onPress: () =>
              navigation.navigate('FileVersion', { fileItemId, version: replacedVersion.version }),
          }}
        />
      )}
      <QueryView query={query}>
        {({ content }) =>
          attachment && <DocumentPreview attachment={attachment} content={content} />
        }
      </QueryView>
      {chatPicker}
    </Screen>
  );
}
