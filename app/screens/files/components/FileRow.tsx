import type { ReactElement } from 'react';
import { SyncTag } from '@/app/components/SyncTag';
import { IconButton } from '@/src/components/IconButton';
import { ListRow } from '@/src/components/ListRow';
import type { LocalFileItem } from '@/src/features/files/fileRules';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import { FileItemIcon } from './FileItemIcon';

interface FileRowProps {
  item: LocalFileItem;
  onPress: () => void;
  onShowMenu: () => void;
}

export function FileRow({ item, onPress, onShowMenu }: FileRowProps): ReactElement {
  const { t, formatDay, formatFileSize } = useTranslation();
  const { id: userId } = useCurrentUser();
  const { name, version, lastEditor } = item;
  const fileFacts = [
    version > 1 ? t('files.version', { version }) : formatFileSize(item.size),
    lastEditor.id === userId ? t('common.you') : lastEditor.displayName,
    formatDay(item.updatedAt),
  ];

  return (
    <ListRow
      leading={<FileItemIcon item={item} />}
      title={name}
      subtitle={
        item.isFolder ? t('files.itemCount', { count: item.childCount }) : fileFacts.join(' · ')
      }
      tag={<SyncTag entry={item.outboxEntry} />}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          size={18}
          label={t('files.actionsFor', { name })}
          onPress={onShowMenu}
        />
      }
      onPress={onPress}
      onLongPress={onShowMenu}
    />
  );
}
