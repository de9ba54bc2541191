import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useOpenLink } from '@/app/hooks/useOpenLink';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Typography } from '@/src/components/Typography';
import { SPACING } from '@/src/constants/theme';
import { splitMessageText, type TextSegment } from '@/src/features/chat/messageText';
import { useTranslation } from '@/src/i18n';
import type { Message } from '@/src/services/api/generated';

interface MessageTextProps {
  message: Message;
  isOnPrimary: boolean;
  onLongPress: () => void;
}

export function MessageText({ message, isOnPrimary, onLongPress }: MessageTextProps): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const openLink = useOpenLink();

  function openSegment({ url, mentionedUserId }: TextSegment): void {
    if (url) openLink(url);
    if (mentionedUserId) navigation.navigate('MemberProfile', { userId: mentionedUserId });
  }

  function renderSegment(segment: TextSegment, index: number): ReactElement | string {
    if (!segment.url && !segment.mentionedUserId) return segment.text;
    return (
      <Typography
        key={index}
        role="link"
        weight="medium"
        color={isOnPrimary ? 'onPrimary' : 'link'}
        style={segment.url ? styles.link : undefined}
        onPress={() => openSegment(segment)}
        onLongPress={onLongPress}
      >
        {segment.text}
      </Typography>
    );
  }

  return (
    <Pressable
      accessibilityActions={[{ name: 'longpress', label: t('chat.messageActions') }]}
      onAccessibilityAction={onLongPress}
      onLongPress={onLongPress}
      style={[styles.container, message.quoteId !== null && styles.afterQuote]}
    >
      <Typography color={isOnPrimary ? 'onPrimary' : 'text'}>
        {splitMessageText(message.text, message.mentions).map(renderSegment)}
      </Typography>
      {message.editedAt !== null && (
        <Typography variant="caption" color={isOnPrimary ? 'onPrimary' : 'secondaryText'}>
          {t('chat.edited')}
        </Typography>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.md, paddingVertical: 9 },
  afterQuote: { paddingTop: 0 },
  link: { textDecorationLine: 'underline' },
});
