import { useState, type ReactElement } from 'react';
import {
  ConversationPickerSheet,
  type PickedConversation,
} from '@/app/components/chat/ConversationPickerSheet';
import { useShareFile } from '@/app/hooks/useShareFile';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import type { SheetAction } from '@/src/components/overlays/ActionSheet';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { sendMessage } from '@/src/features/chat/messageWrites';
import { selectIsOnline } from '@/src/features/connection/connectionSlice';
import type { LocalFileItem } from '@/src/features/files/fileRules';
import { deleteFileItem } from '@/src/features/files/treeWrites';
import { useTranslation } from '@/src/i18n';
import type { Attachment } from '@/src/services/api/generated';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';

interface FileMenu {
  showFileMenu: (item: LocalFileItem) => void;
  /** True while "Open in another app" downloads the file. */
  isSharing: boolean;
  /** The sheet of the "Send to a chat" action, which the screen must render. */
  chatPicker: ReactElement;
}

/** `onDelete` runs once a deletion is confirmed, before the item disappears. */
export function useFileMenu(onDelete?: () => void): FileMenu {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { showActions, showToast } = useFeedback();
  const { confirmDeletion } = useWriteActions();
  const { isSharing, shareFile } = useShareFile();
  const isOnline = useAppSelector(selectIsOnline);
  const [sharedAttachment, setSharedAttachment] = useState<Attachment | null>(null);

  async function sendToChat({ title, ...conversation }: PickedConversation): Promise<void> {
    await dispatch(sendMessage(conversation, { attachment: sharedAttachment }));
    showToast(isOnline ? t('chat.sentTo', { title }) : t('common.saved.queued'));
  }

  function requestDeletion(item: LocalFileItem): void {
    const count = item.childCount;
    confirmDeletion({
      title: t('common.deleteTitle', { name: item.name }),
      message: count > 0 ? t('files.delete.withChildren', { count }) : t('files.delete.message'),
      deletion: deleteFileItem(item),
      onConfirm: onDelete,
    });
  }

  /** A file with unsent text is not offered, since the server would hand out its older text. */
  function listSharingActions({ attachment, name, editSession }: LocalFileItem): SheetAction[] {
    if (!attachment || editSession) return [];
    return [
      {
        label: t('files.sendToChat'),
        icon: 'chatbubble-outline',
        onPress: () => setSharedAttachment({ ...attachment, name }),
      },
      {
        label: t('media.openIn'),
        icon: 'share-outline',
        onPress: () => shareFile({ ...attachment, name }),
      },
    ];
  }

  function showFileMenu(item: LocalFileItem): void {
    showActions({
      title: item.name,
      actions: [
        ...listSharingActions(item),
        item.version > 1 && {
          label: t('files.versions.title'),
          icon: 'time-outline',
          onPress: () => navigation.navigate('FileVersions', { fileItemId: item.id }),
        },
        {
          label: t('files.rename'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('FileName', { item }),
        },
        {
          label: t('files.move.action'),
          icon: 'folder-open-outline',
          onPress: () => navigation.navigate('MoveFile', { item }),
        },
        {
          label: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => requestDeletion(item),
        },
      ],
    });
  }

  const chatPicker = (
    <ConversationPickerSheet
      isVisible={sharedAttachment !== null}
      onClose={() => setSharedAttachment(null)}
      title={t('files.sendToChat')}
      onPick={sendToChat}
    />
  );
  return { showFileMenu, isSharing, chatPicker };
}
