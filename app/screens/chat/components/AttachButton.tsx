import type { ReactElement } from 'react';
import { useContributions } from '@/app/components/Contributions';
import { useMediaPicker } from '@/app/hooks/useMediaPicker';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { IconButton } from '@/src/components/IconButton';
import { sendMessage } from '@/src/features/chat/messageWrites';
import { useTranslation } from '@/src/i18n';
import type { Attachment, Conversation, Message } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

const MAX_ATTACHMENT_COUNT = 9;

export interface SendControlProps {
  conversation: Conversation;
  quotedMessage: Message | null;
  onSend: () => void;
}

export function AttachButton({
  conversation,
  quotedMessage,
  onSend,
}: SendControlProps): ReactElement {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const showMediaPicker = useMediaPicker();
  const extraActions = useContributions((feature) => feature.composerActions).map((action) => ({
    ...action,
    label: t(action.labelKey),
    onPress: () => action.onPress(navigation, conversation.id),
  }));

  async function sendAttachments(attachments: Attachment[]): Promise<void> {
    for (const [index, attachment] of attachments.entries()) {
      await dispatch(
        sendMessage(conversation, {
          attachment,
          quotedMessage: index === 0 ? quotedMessage : null,
        }),
      );
    }
    onSend();
  }

  return (
    <IconButton
      icon="add-circle-outline"
      size={30}
      label={t('chat.attach')}
      onPress={() =>
        showMediaPicker({ maxCount: MAX_ATTACHMENT_COUNT, onPick: sendAttachments, extraActions })
      }
    />
  );
}
