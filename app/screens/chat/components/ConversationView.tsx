import { useRef, useState, type ReactElement } from 'react';
import {
  ConversationPickerSheet,
  type PickedConversation,
} from '@/app/components/chat/ConversationPickerSheet';
import { Column } from '@/src/components/Layout';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryView } from '@/src/components/states/QueryView';
import { getConversationTitle } from '@/src/features/chat/conversationRules';
import { sendMessage } from '@/src/features/chat/messageWrites';
import { useTimeline } from '@/src/features/chat/useTimeline';
import { useTranslation } from '@/src/i18n';
import type { Conversation, Message } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';
import { useMessageMenu } from '../useMessageMenu';
import { ChatSkeleton } from './ChatSkeleton';
import { Composer, type ComposerMode } from './Composer';
import { MessageList, type MessageListHandle } from './MessageList';

interface ConversationViewProps {
  conversation: Conversation;
  linkedSequenceNumber: number | undefined;
}

export function ConversationView({
  conversation,
  linkedSequenceNumber,
}: ConversationViewProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast, runAction } = useFeedback();
  const listRef = useRef<MessageListHandle>(null);
  const [composerMode, setComposerMode] = useState<ComposerMode | null>(null);
  const [forwardedMessage, setForwardedMessage] = useState<Message | null>(null);
  // Fixed when the chat opens, so that the divider stays in place while the messages are read.
  const [firstUnreadSequenceNumber] = useState(
    conversation.unreadCount > 0 ? conversation.lastReadSequenceNumber + 1 : undefined,
  );
  const initialTarget = linkedSequenceNumber ?? firstUnreadSequenceNumber ?? 'newest';
  const timeline = useTimeline(conversation, initialTarget);
  const showMessageMenu = useMessageMenu({
    canSend: conversation.canSend,
    onCompose: setComposerMode,
    onForward: setForwardedMessage,
  });
  const anchorQuery = {
    data: timeline.anchor ?? undefined,
    error: timeline.error,
    refetch: async () => runAction(() => timeline.loadTarget(initialTarget)),
  };

  async function forwardMessage(destination: PickedConversation): Promise<void> {
    await dispatch(
      sendMessage(destination, {
        text: forwardedMessage?.text,
        attachment: forwardedMessage?.attachment,
      }),
    );
    showToast(t('chat.sentTo', { title: destination.title }));
  }

  return (
    <>
      <Column isFlexible>
        <QueryView query={anchorQuery} skeleton={<ChatSkeleton />}>
          {(anchor) =>
            timeline.messages.length === 0 ? (
              <EmptyState
                icon="chatbubble-ellipses"
                title={t('chat.noMessages.title')}
                hint={t('chat.noMessages.hint', { name: getConversationTitle(conversation) })}
              />
            ) : (
              <MessageList
                key={anchor.key}
                ref={listRef}
                conversation={conversation}
                timeline={timeline}
                initialTarget={anchor.target}
                firstUnreadSequenceNumber={firstUnreadSequenceNumber}
                onShowMenu={showMessageMenu}
              />
            )
          }
        </QueryView>
      </Column>
      <Composer
        conversation={conversation}
        mode={composerMode}
        onModeEnd={() => setComposerMode(null)}
        onSend={() => listRef.current?.showNewest()}
      />
      <ConversationPickerSheet
        isVisible={forwardedMessage !== null}
        onClose={() => setForwardedMessage(null)}
        title={t('chat.forwardTo')}
        onPick={forwardMessage}
      />
    </>
  );
}
