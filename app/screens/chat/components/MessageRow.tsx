import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Avatar } from '@/src/components/Avatar';
import { Row } from '@/src/components/Layout';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { SPACING } from '@/src/constants/theme';
import type { MessageRowData } from '@/src/features/chat/messageRows';
import { describeEvent } from '@/src/features/chat/messageText';
import { useCurrentUser } from '@/src/features/profile/profile';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import { DeliveryFailure, DeliveryIcon, ReadReceipt } from './DeliveryStatus';
import { MessageBubble, type MessageHandlers } from './MessageBubble';
import { ReactionChips } from './Reactions';

const AVATAR_SIZE = 32;

interface MessageRowProps extends MessageRowData, MessageHandlers {
  isInGroup: boolean;
  isFirstUnread: boolean;
  isHighlighted: boolean;
  hasReadReceipt: boolean;
}

function BubbleLine({ isOwn, ...props }: MessageRowProps & { isOwn: boolean }): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { message, isGroupStart, isInGroup } = props;
  const { sender, outboxEntry } = message;
  const showsSender = isInGroup && !isOwn;

  return (
    <View style={[styles.line, isGroupStart && styles.groupStart]}>
      {showsSender && (
        <View style={styles.avatar}>
          {isGroupStart && (
            <Touchable
              aria-label={sender.displayName}
              hitSlop={6}
              onPress={() => navigation.navigate('MemberProfile', { userId: sender.id })}
            >
              <Avatar person={sender} size={AVATAR_SIZE} />
            </Touchable>
          )}
        </View>
      )}
      <View style={[styles.content, isOwn ? styles.ownContent : styles.otherContent]}>
        {showsSender && isGroupStart && (
          <Typography variant="caption" color="secondaryText" numberOfLines={1}>
            {sender.displayName}
          </Typography>
        )}
        <Row style={styles.bubbleRow}>
          {outboxEntry && isOwn && <DeliveryIcon entry={outboxEntry} />}
          <MessageBubble {...props} isOwn={isOwn} />
        </Row>
        {message.reactions.length > 0 && <ReactionChips message={message} />}
        {outboxEntry?.status === 'failed' && <DeliveryFailure entry={outboxEntry} />}
        {props.hasReadReceipt && <ReadReceipt message={message} isInGroup={isInGroup} />}
      </View>
    </View>
  );
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactElement {
  const styles = useStyles();
  const { t, formatDay, formatTime } = useTranslation();
  const { id: userId } = useCurrentUser();
  const { message } = props;
  const eventText = describeEvent(message, userId, t);

  return (
    <View testID="message-row" style={[styles.row, props.isHighlighted && styles.highlighted]}>
      {props.hasTimeSeparator && (
        <Typography variant="caption" color="secondaryText" isCentered style={styles.separator}>
          {formatDay(message.sentAt)} {formatTime(message.sentAt)}
        </Typography>
      )}
      {props.isFirstUnread && (
        <Row style={styles.separator}>
          <View style={styles.rule} />
          <Typography variant="caption" weight="semibold" color="link">
            {t('chat.unreadDivider')}
          </Typography>
          <View style={styles.rule} />
        </Row>
      )}
      {eventText ? (
        <Typography variant="caption" color="secondaryText" isCentered style={styles.separator}>
          {eventText}
        </Typography>
      ) : (
        <BubbleLine {...props} isOwn={message.senderId === userId} />
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: SPACING.md, paddingVertical: 2 },
  highlighted: { backgroundColor: colors.warningTint },
  separator: { marginTop: SPACING.sm, marginBottom: 2 },
  rule: { flex: 1, height: 1, opacity: 0.3, backgroundColor: colors.link },
  line: { flexDirection: 'row', gap: SPACING.sm },
  groupStart: { marginTop: 6 },
  avatar: { width: AVATAR_SIZE },
  content: { flex: 1, gap: SPACING.xs },
  ownContent: { alignItems: 'flex-end', paddingStart: 48 },
  otherContent: { alignItems: 'flex-start', paddingEnd: 40 },
  bubbleRow: { maxWidth: '100%' },
}));
