import { useState, type ReactElement } from 'react';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/screen/Screen';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { moveFileItem } from '@/src/features/files/treeWrites';
import { useDirectory } from '@/src/features/files/useFiles';
import { useTranslation } from '@/src/i18n';
import type { PathSegment } from '@/src/services/api/generated';
import { FileItemIcon } from './components/FileItemIcon';
import { PathBreadcrumb } from './components/PathBreadcrumb';
import { WriteButton } from './components/WriteButton';

export function MoveFileScreen({
  navigation,
  route,
}: RootStackScreenProps<'MoveFile'>): ReactElement {
  const { item } = route.params;
  const { t } = useTranslation();
  const { saveAndClose } = useWriteActions();
  const [path, setPath] = useState<PathSegment[]>([]);
  const parentId = path.at(-1)?.id ?? null;
  const { query } = useDirectory(path, 'name');
  // Leaving the item out makes its descendants unreachable too, so no choice forms a cycle.
  const destinations = query.data?.filter(({ id, isFolder }) => isFolder && id !== item.id);
  // Folders are listed first, so there is none after the first file.
  const fetchNextPage = query.data?.at(-1)?.isFolder ? query.fetchNextPage : undefined;

  return (
    <Screen
      title={t('files.move.title')}
      subtitle={item.name}
      actions={[
        {
          icon: 'add',
          label: t('files.add.folder'),
          onPress: () =>
            navigation.navigate('FileName', { location: { orgId: item.orgId, parentId } }),
        },
      ]}
      footer={
        <WriteButton
          label={t('files.move.submit')}
          isDisabled={parentId === item.parentId}
          onPress={() => saveAndClose(moveFileItem(item, parentId))}
        />
      }
    >
      <QueryList
        query={{ ...query, data: destinations, fetchNextPage }}
        header={<PathBreadcrumb path={path} onSelect={setPath} />}
        renderItem={({ item: destination }) => (
          <ListRow
            hasChevron
            leading={<FileItemIcon item={destination} />}
            title={destination.name}
            onPress={() => setPath([...path, destination])}
          />
        )}
        emptyState={
          <EmptyState
            icon="folder-open"
            title={t('files.move.empty.title')}
            hint={t('files.move.empty.hint')}
          />
        }
      />
    </Screen>
  );
}
