import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { ListRow } from '@/src/components/ListRow';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Screen } from '@/src/components/screen/Screen';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { TRASH_RETENTION_DAYS } from '@/src/features/files/fileRules';
import { restoreFileItem } from '@/src/features/files/treeWrites';
import { useTrashedItems } from '@/src/features/files/useFiles';
import { useTranslation } from '@/src/i18n';
import type { TrashedFileItem } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';
import { FileItemIcon } from './components/FileItemIcon';
import { WriteButton } from './components/WriteButton';

export function FileTrashScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const query = useTrashedItems();

  function describeDeletion({ deletedAt, deletedBy }: TrashedFileItem): string {
    const count = Math.max(TRASH_RETENTION_DAYS - dayjs().diff(deletedAt, 'day'), 0);
    return `${t('files.trash.daysLeft', { count })} · ${deletedBy.displayName}`;
  }

  async function restoreItem(item: TrashedFileItem): Promise<void> {
    const outcome = await dispatch(restoreFileItem(item));
    showToast(t(outcome === 'sent' ? 'files.restored' : 'common.saved.queued'));
  }

  return (
    <Screen title={t('files.trash.title')}>
      <QueryList
        query={query}
        renderItem={({ item }) => (
          <ListRow
            leading={<FileItemIcon item={item} />}
            title={item.name}
            subtitle={describeDeletion(item)}
            subtitleLineCount={2}
            tag={
              <WriteButton
                key={item.id}
                isCompact
                variant="tinted"
                label={t('files.trash.restore')}
                onPress={() => restoreItem(item)}
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="trash"
            title={t('files.trash.empty.title')}
            hint={t('files.trash.empty.hint')}
          />
        }
      />
    </Screen>
  );
}
