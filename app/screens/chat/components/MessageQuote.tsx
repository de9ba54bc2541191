import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { SPACING } from '@/src/constants/theme';
import { summarizeContent } from '@/src/features/chat/messageText';
import { useThemeColors } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import type { Quote } from '@/src/services/api/generated';

interface MessageQuoteProps {
  /** Null when the original was sent before the user joined. */
  quote: Quote | null;
  isOnPrimary: boolean;
  onPress: (sequenceNumber: number) => void;
  onLongPress: () => void;
}

export function MessageQuote({
  quote,
  isOnPrimary,
  onPress,
  onLongPress,
}: MessageQuoteProps): ReactElement {
  const { t } = useTranslation();
  const accentColor = isOnPrimary ? 'onPrimary' : 'link';
  const borderColor = useThemeColors()[accentColor];

  return (
    <Touchable
      accessibilityHint={t('chat.showOriginal')}
      onPress={() => quote && onPress(quote.sequenceNumber)}
      onLongPress={onLongPress}
      style={styles.target}
    >
      <View style={[styles.quote, { borderColor }]}>
        {quote && (
          <Typography variant="caption" weight="semibold" color={accentColor} numberOfLines={1}>
            {quote.sender.displayName}
          </Typography>
        )}
        <Typography
          variant="secondary"
          color={isOnPrimary ? 'onPrimary' : 'secondaryText'}
          numberOfLines={2}
        >
          {quote ? summarizeContent(quote, t) : t('chat.unavailableQuote')}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingHorizontal: SPACING.md, paddingTop: 9, paddingBottom: 6 },
  quote: { borderStartWidth: 2, paddingStart: SPACING.sm },
});
