import { useState, type ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FloatingButton } from '@/src/components/FloatingButton';
import { OptionSheet } from '@/src/components/overlays/OptionSheet';
import { Screen } from '@/src/components/screen/Screen';
import { SearchField } from '@/src/components/SearchField';
import { EmptyState } from '@/src/components/states/EmptyState';
import { NoResults } from '@/src/components/states/NoResults';
import { QueryList } from '@/src/components/states/QueryList';
import type { SortKey } from '@/src/features/files/fileRules';
import { isUploadEntry } from '@/src/features/files/pendingFiles';
import { useDirectory, useFileSearch, type ListedFileItem } from '@/src/features/files/useFiles';
import { useSearchText } from '@/src/hooks/useSearchText';
import { useTranslation } from '@/src/i18n';
import type { PathSegment } from '@/src/services/api/generated';
import { FileRow } from './components/FileRow';
import { FileSearchRow } from './components/FileSearchRow';
import { PathBreadcrumb } from './components/PathBreadcrumb';
import { UploadRow } from './components/UploadRow';
import { useAddMenu } from './useAddMenu';
import { useFileMenu } from './useFileMenu';

const SORT_KEYS: SortKey[] = ['name', 'updatedAt', 'size'];

export function FilesScreen({ navigation, route }: RootStackScreenProps<'Files'>): ReactElement {
  const { sortBy = 'name' } = route.params;
  const { t } = useTranslation();
  const { searchText, searchFieldProps } = useSearchText();
  const [isSorting, setIsSorting] = useState(false);
  const searchQuery = useFileSearch(searchText);
  const { query, path } = useDirectory(route.params.path, sortBy);
  const { showFileMenu, isSharing, chatPicker } = useFileMenu();
  const addButton = { label: t('files.add.title'), onPress: useAddMenu(path.at(-1)?.id ?? null) };

  function openItem({ id, name, isFolder, match }: ListedFileItem): void {
    if (!isFolder) return navigation.navigate('File', { fileItemId: id });

    // The breadcrumb may return to this screen, which must then show a folder again.
    searchFieldProps.onChange('');
    navigation.push('Files', { path: [...(match?.parentPath ?? path), { id, name }], sortBy });
  }

  function openAncestor(ancestorPath: PathSegment[]): void {
    const { routes, index } = navigation.getState();
    const firstFilesIndex = routes.findLastIndex(({ name }) => name !== 'Files') + 1;
    const popCount = Math.min(path.length - ancestorPath.length, index - firstFilesIndex);
    if (popCount > 0) navigation.pop(popCount);
    // A search result skips levels, so the remaining screen may show another folder.
    navigation.navigate('Files', { path: ancestorPath, sortBy });
  }

  function renderItem({ item }: { item: ListedFileItem }): ReactElement {
    const { match, outboxEntry } = item;
    if (match) return <FileSearchRow item={item} match={match} onPress={() => openItem(item)} />;
    if (outboxEntry && isUploadEntry(outboxEntry)) {
      return <UploadRow item={item} entry={outboxEntry} />;
    }
    return (
      <FileRow item={item} onPress={() => openItem(item)} onShowMenu={() => showFileMenu(item)} />
    );
  }

  return (
    <Screen
      title={t('files.title')}
      subtitle={isSharing ? t('files.downloading') : undefined}
      actions={[
        path.length === 0 && {
          icon: 'trash-outline',
          label: t('files.trash.title'),
          onPress: () => navigation.navigate('FileTrash'),
        },
        { icon: 'swap-vertical', label: t('files.sort.title'), onPress: () => setIsSorting(true) },
      ]}
    >
      <QueryList
        query={searchText ? searchQuery : query}
        header={
          <>
            <SearchField {...searchFieldProps} placeholder={t('files.search')} />
            {!searchText && path.length > 0 && (
              <PathBreadcrumb path={path} onSelect={openAncestor} />
            )}
          </>
        }
        renderItem={renderItem}
        emptyState={
          searchText ? (
            <NoResults searchText={searchText} />
          ) : (
            <EmptyState
              icon="folder-open"
              title={t(path.length === 0 ? 'files.empty.title' : 'files.empty.folderTitle')}
              hint={t('files.empty.hint')}
              action={addButton}
            />
          )
        }
      />
      {!searchText && <FloatingButton {...addButton} listQuery={query} />}
      <OptionSheet
        isVisible={isSorting}
        onClose={() => setIsSorting(false)}
        title={t('files.sort.title')}
        options={SORT_KEYS.map((value) => ({ value, label: t(`files.sort.${value}`) }))}
        value={sortBy}
        onChange={(value) => navigation.setParams({ sortBy: value })}
      />
      {chatPicker}
    </Screen>
  );
}
