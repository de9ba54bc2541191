import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConversationAvatar } from '@/app/components/chat/ConversationAvatar';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Badge } from '@/src/components/Badge';
import { Icon } from '@/src/components/Icon';
import { Column, Row, StackingRow } from '@/src/components/Layout';
import { RowFrame } from '@/src/components/ListRow';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Typography } from '@/src/components/Typography';
import { getBadgeCount, getConversationTitle } from '@/src/features/chat/conversationRules';
import { updateConversation } from '@/src/features/chat/conversationWrites';
import { describeLastActivity } from '@/src/features/chat/messageText';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import type { Conversation } from '@/src/services/api/generated';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';

export const ConversationRow = memo(function ConversationRow({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const { t, formatRecentTime } = useTranslation();
  const { showActions } = useFeedback();
  const { id, isPinned, isMuted } = conversation;
  const { id: userId } = useCurrentUser();
  const draftText = useAppSelector((state) => state.drafts.byConversationId[id]?.text);
  const title = getConversationTitle(conversation);
  const preview = describeLastActivity(conversation, { userId, draftText }, t);

  function showMenu(): void {
    showActions({
      title,
      actions: [
        {
          label: t(isPinned ? 'chat.unpin' : 'chat.pin'),
          icon: 'bookmark-outline',
          onPress: () => dispatch(updateConversation(conversation, { isPinned: !isPinned })),
        },
        {
          label: t(isMuted ? 'chat.unmute' : 'chat.mute'),
          icon: isMuted ? 'notifications-outline' : 'notifications-off-outline',
          onPress: () => dispatch(updateConversation(conversation, { isMuted: !isMuted })),
        },
      ],
    });
  }

  return (
    <RowFrame
      leading={<ConversationAvatar conversation={conversation} size={48} />}
      onPress={() => navigation.navigate('Chat', { conversationId: id })}
      onLongPress={showMenu}
    >
      <Column isFlexible style={styles.lines}>
        <StackingRow style={styles.heading}>
          <Typography weight="semibold" numberOfLines={1} style={styles.title}>
            {title}
          </Typography>
          <Row>
            {isPinned && (
              <View role="img" aria-label={t('chat.pinned')}>
                <Icon name="bookmark" size={13} color="link" />
              </View>
            )}
            <Typography variant="caption" color="secondaryText">
              {formatRecentTime(conversation.lastMessageAt)}
            </Typography>
          </Row>
        </StackingRow>
        <Row>
          <Typography
            variant="secondary"
            color="secondaryText"
            numberOfLines={1}
            style={styles.text}
          >
            {preview.label ? (
              <Typography variant="secondary" color="danger">{`${preview.label} `}</Typography>
            ) : null}
            {preview.text}
          </Typography>
          {isMuted && (
            <View role="img" aria-label={t('chat.muted')}>
              <Icon name="notifications-off-outline" size={16} />
            </View>
          )}
          <Badge count={conversation.unreadCount} isMuted={getBadgeCount(conversation) === 0} />
        </Row>
      </Column>
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  lines: { gap: 2 },
  heading: { rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1 },
  text: { flex: 1 },
});
