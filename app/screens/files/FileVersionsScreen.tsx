import type { ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Avatar } from '@/src/components/Avatar';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/screen/Screen';
import { QueryList } from '@/src/components/states/QueryList';
import { Tag } from '@/src/components/Tag';
import { useFileItem } from '@/src/features/files/useFiles';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTranslation } from '@/src/i18n';
import { api, type FileVersion } from '@/src/services/api/generated';

export function FileVersionsScreen({
  navigation,
  route,
}: RootStackScreenProps<'FileVersions'>): ReactElement {
  const { fileItemId } = route.params;
  const { t, formatDateTime } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const file = useFileItem(fileItemId).data;
  const query = usePagedQuery(api.endpoints.listFileVersions, { orgId, fileItemId });

  function describeVersion({ author, createdAt, restoredVersion }: FileVersion): string {
    const authorship = `${author.displayName}\n${formatDateTime(createdAt)}`;
    if (restoredVersion === null) return authorship;
    return `${authorship}\n${t('files.versions.restoredFrom', { version: restoredVersion })}`;
  }

  return (
    <Screen title={t('files.versions.title')} subtitle={file?.name}>
      <QueryList
        query={query}
        renderItem={({ item, index }) => (
          <ListRow
            hasChevron
            leading={<Avatar person={item.author} />}
            title={t('files.version', { version: item.version })}
            subtitle={describeVersion(item)}
            subtitleLineCount={3}
            tag={index === 0 && <Tag tone="success" label={t('files.versions.current')} />}
            onPress={() =>
              navigation.navigate('FileVersion', { fileItemId, version: item.version })
            }
          />
        )}
        emptyState={null}
      />
    </Screen>
  );
}
