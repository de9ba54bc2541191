import { selectionAsync } from 'expo-haptics';
import { useAppFeatures } from '@/app/appFeature';
import { useCopyText } from '@/app/hooks/useCopyText';
import { useDiscardEntry } from '@/app/hooks/useDiscardEntry';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import type { SheetAction } from '@/src/components/overlays/ActionSheet';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { recallMessage } from '@/src/features/chat/messageWrites';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import type { Message } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';
import type { ComposerMode } from './components/Composer';
import { ReactionPicker } from './components/Reactions';

interface MessageMenuOptions {
  canSend: boolean;
  onCompose: (mode: ComposerMode) => void;
  onForward: (message: Message) => void;
}

/** Returns the handler of a long press on a message. */
export function useMessageMenu({
  canSend,
  onCompose,
  onForward,
}: MessageMenuOptions): (message: PendingRecord<Message>) => void {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const { showActions } = useFeedback();
  const { confirmAction } = useWriteActions();
  const { id: userId } = useCurrentUser();
  const copyText = useCopyText();
  const discardEntry = useDiscardEntry();
  const featureActions = useAppFeatures().flatMap((feature) => feature.messageActions ?? []);

  function confirmRecall(message: Message): void {
    confirmAction(
      {
        icon: 'trash',
        title: t('chat.recall.title'),
        message: t('chat.recall.message'),
        confirmLabel: t('chat.recall.action'),
        isDestructive: true,
      },
      () => dispatch(recallMessage(message)),
    );
  }

  return (message) => {
    const { id: messageId, conversationId, kind, text, outboxEntry } = message;
    const isOwn = message.senderId === userId;
    const copyAction: SheetAction | false = text !== '' && {
      label: t('common.copy'),
      icon: 'copy-outline',
      onPress: () => copyText(text),
    };
    void selectionAsync();

    if (outboxEntry?.change.type === 'create') {
      return showActions({
        actions: [
          copyAction,
          {
            label: t('common.discard'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => discardEntry(outboxEntry),
          },
        ],
      });
    }

    showActions({
      renderHeader: (closeSheet) => <ReactionPicker message={message} onChange={closeSheet} />,
      actions: [
        canSend && {
          label: t('chat.reply'),
          icon: 'arrow-undo-outline',
          onPress: () => onCompose({ type: 'reply', message }),
        },
        copyAction,
        message.card === null && {
          label: t('chat.forward'),
          icon: 'arrow-redo-outline',
          onPress: () => onForward(message),
        },
        ...featureActions
          .filter((action) => action.isAvailable(message))
          .map(({ labelKey, icon, onPress }) => ({
            label: t(labelKey),
            icon,
            onPress: () => onPress(navigation, message),
          })),
        isOwn &&
          kind === 'text' && {
            label: t('common.edit'),
            icon: 'create-outline',
            onPress: () => onCompose({ type: 'edit', message }),
          },
        isOwn && {
          label: t('chat.readBy'),
          icon: 'checkmark-done-outline',
          onPress: () => navigation.navigate('MessageReaders', { conversationId, messageId }),
        },
        isOwn &&
          kind !== 'red_packet' && {
            label: t('chat.recall.action'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => confirmRecall(message),
          },
      ],
    });
  };
}
