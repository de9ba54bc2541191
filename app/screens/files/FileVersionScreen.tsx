import type { ReactElement } from 'react';
import { DocumentPreview } from '@/app/components/media/preview/DocumentPreview';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Screen } from '@/src/components/screen/Screen';
import { isAccessError } from '@/src/components/states/ErrorState';
import { QueryView } from '@/src/components/states/QueryView';
import { restoreFileVersion } from '@/src/features/files/contentWrites';
import { useFileItem } from '@/src/features/files/useFiles';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import { useGetFileVersionQuery } from '@/src/services/api/generated';
import { WriteButton } from './components/WriteButton';

export function FileVersionScreen({ route }: RootStackScreenProps<'FileVersion'>): ReactElement {
  const { fileItemId } = route.params;
  const version = Number(route.params.version);
  const { t, formatDateTime } = useTranslation();
  const { saveAndClose } = useWriteActions();
  const file = useFileItem(fileItemId).data;
  const query = useGetFileVersionQuery({ orgId: useCurrentOrg().id, fileItemId, version });
  const detail = isAccessError(query.error) ? undefined : query.data;

  return (
    <Screen
      title={t('files.version', { version })}
      subtitle={detail && `${detail.author.displayName} · ${formatDateTime(detail.createdAt)}`}
      footer={
        file &&
        detail &&
        file.version !== version && (
          <WriteButton
            icon="arrow-undo-outline"
            label={t('files.versions.restore')}
            onPress={() => saveAndClose(restoreFileVersion(file, detail))}
          />
        )
      }
    >
      <QueryView query={query}>
        {({ attachment, content }) => <DocumentPreview attachment={attachment} content={content} />}
      </QueryView>
    </Screen>
  );
}
