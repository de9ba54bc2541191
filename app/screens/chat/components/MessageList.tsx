import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useOpenAttachment } from '@/app/hooks/useOpenAttachment';
import { Button } from '@/src/components/Button';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { SIZES, SPACING } from '@/src/constants/theme';
import { describeMessageRow, isBubble } from '@/src/features/chat/messageRows';
import type { TimelineTarget, TimelineView } from '@/src/features/chat/useTimeline';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { useTranslation } from '@/src/i18n';
import type { Attachment, Conversation, Message } from '@/src/services/api/generated';
import { useReadTracking } from '../useReadTracking';
import { MessageRow } from './MessageRow';
import { NewestMessagesButton } from './NewestMessagesButton';

const HIGHLIGHT_DURATION_MS = 2000;
/** Within this fraction of the list's height from its end, new messages scroll into view. */
const END_THRESHOLD = 0.15;

export interface MessageListHandle {
  showNewest(): void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  conversation: Conversation;
  timeline: TimelineView;
  initialTarget: TimelineTarget;
  firstUnreadSequenceNumber: number | undefined;
  onShowMenu: (message: Message) => void;
}

function isScrolledToEnd({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y <= layoutMeasurement.height * (1 + END_THRESHOLD);
}

function getMessageKey(message: Message): string {
  return `${message.senderId}:${message.clientId}`;
}

export function MessageList({
  ref,
  conversation,
  timeline,
  initialTarget,
  firstUnreadSequenceNumber,
  onShowMenu,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const { id: userId } = useCurrentUser();
  const openAttachment = useOpenAttachment();
  const trackReading = useReadTracking(conversation.id);
  const listRef = useRef<FlashListRef<Message>>(null);
  const { messages, hasOlder, hasNewer } = timeline;
  const lastOwnMessage = messages.findLast(
    (message) => message.senderId === userId && message.status === 'sent' && isBubble(message),
  );

  function findIndex(target: TimelineTarget): number {
    return messages.findIndex((message) => message.sequenceNumber === target);
  }

  const [initialIndex] = useState(() => findIndex(initialTarget));
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [highlightedTarget, setHighlightedTarget] = useState(
    initialTarget === firstUnreadSequenceNumber ? null : initialTarget,
  );

  useEffect(() => {
    if (typeof highlightedTarget !== 'number') return;
    const timer = setTimeout(() => setHighlightedTarget(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedTarget]);

  function showNewest(): void {
    runAction(() => (hasNewer ? timeline.loadTarget('newest') : listRef.current?.scrollToEnd()));
  }
  useImperativeHandle(ref, () => ({ showNewest }));

  const showMenu = useStableCallback(onShowMenu);
  const showMessage = useStableCallback((sequenceNumber: number) => {
    const index = findIndex(sequenceNumber);
    setHighlightedTarget(sequenceNumber);
    runAction(() =>
      index < 0
        ? timeline.loadTarget(sequenceNumber)
        : listRef.current?.scrollToIndex({ index, viewPosition: 0.3 }),
    );
  });
  const showImage = useStableCallback((attachment: Attachment) =>
    openAttachment(
      attachment,
      messages.flatMap((message) => (message.isRecalled ? [] : (message.attachment ?? []))),
    ),
  );

  function loadOlder(): void {
    if (hasOlder) runAction(() => timeline.loadAdjacent('older'));
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={messages}
        keyExtractor={getMessageKey}
        getItemType={(message) => message.kind}
        renderItem={({ item, index }) => (
          <MessageRow
            {...describeMessageRow(item, messages[index - 1])}
            isInGroup={conversation.kind === 'group'}
            isFirstUnread={item.sequenceNumber === firstUnreadSequenceNumber}
            isHighlighted={item.sequenceNumber === highlightedTarget}
            hasReadReceipt={item === lastOwnMessage}
            onShowMenu={showMenu}
            onShowMessage={showMessage}
            onShowImage={showImage}
          />
        )}
        initialScrollIndex={initialIndex < 0 ? undefined : initialIndex}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: hasNewer ? undefined : END_THRESHOLD,
          animateAutoScrollToBottom: false,
        }}
        ListHeaderComponent={
          <View style={styles.header}>
            {hasOlder && (
              <Button isCompact variant="link" label={t('chat.loadEarlier')} onPress={loadOlder} />
            )}
          </View>
        }
        ListFooterComponent={<View style={styles.footer} />}
        onStartReached={loadOlder}
        onEndReached={() => hasNewer && runAction(() => timeline.loadAdjacent('newer'))}
        onViewableItemsChanged={trackReading}
        onScroll={(event) => setIsAtEnd(isScrolledToEnd(event.nativeEvent))}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      <NewestMessagesButton
        isAwayFromEnd={hasNewer || !isAtEnd}
        unreadCount={conversation.unreadCount}
        onPress={showNewest}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The height is reserved, so that the list does not shift when the last older page arrives.
  header: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  footer: { height: SPACING.md },
});
