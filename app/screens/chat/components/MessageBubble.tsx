import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppFeatures } from '@/app/appFeature';
import { AttachmentRow } from '@/app/components/media/AttachmentRow';
import { RADII } from '@/src/constants/theme';
import { useHasLargeText } from '@/src/hooks/useHasLargeText';
import { createThemedStyles } from '@/src/hooks/useTheme';
import type { Attachment, Message } from '@/src/services/api/generated';
import { MessageImage } from './MessageImage';
import { MessageQuote } from './MessageQuote';
import { MessageText } from './MessageText';

export interface MessageHandlers {
  onShowMenu: (message: Message) => void;
  onShowMessage: (sequenceNumber: number) => void;
  onShowImage: (attachment: Attachment) => void;
}

interface MessageBubbleProps extends MessageHandlers {
  message: Message;
  isOwn: boolean;
}

export function MessageBubble({
  message,
  isOwn,
  onShowMenu,
  onShowMessage,
  onShowImage,
}: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  const { kind, attachment, text, quoteId } = message;
  const FeatureCard = useAppFeatures().find((feature) => feature.messageCards?.[kind])
    ?.messageCards?.[kind];
  const fileWidth = useHasLargeText() ? 300 : 240;
  const isOnPrimary = isOwn && kind === 'text';

  function showMenu(): void {
    onShowMenu(message);
  }

  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.ownCorner : styles.otherCorner,
        isOnPrimary && styles.primary,
      ]}
    >
      {quoteId !== null && (
        <MessageQuote
          quote={message.quote}
          isOnPrimary={isOnPrimary}
          onPress={onShowMessage}
          onLongPress={showMenu}
        />
      )}
      {FeatureCard && <FeatureCard message={message} onLongPress={showMenu} />}
      {attachment && kind === 'image' && (
        <MessageImage
          attachment={attachment}
          onPress={() => onShowImage(attachment)}
          onLongPress={showMenu}
        />
      )}
      {attachment && kind === 'file' && (
        <AttachmentRow
          attachment={attachment}
          onLongPress={showMenu}
          style={[styles.file, { width: fileWidth }]}
        />
      )}
      {text !== '' && !FeatureCard && (
        <MessageText message={message} isOnPrimary={isOnPrimary} onLongPress={showMenu} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  ownCorner: { borderTopEndRadius: 4 },
  otherCorner: { borderTopStartRadius: 4 },
  primary: { backgroundColor: colors.primary },
  file: { maxWidth: '100%' },
}));
