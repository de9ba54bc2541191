import type { ReactElement } from 'react';
import { Icon } from '@/src/components/Icon';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { RADII, SHADOWS, SPACING } from '@/src/constants/theme';
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';

/** Longer than it takes for a message that arrives in view to be marked as read. */
const UNREAD_DELAY_MS = 800;

interface NewestMessagesButtonProps {
  isAwayFromEnd: boolean;
  unreadCount: number;
  onPress: () => void;
}

export function NewestMessagesButton({
  isAwayFromEnd,
  unreadCount,
  onPress,
}: NewestMessagesButtonProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const hasUnread = unreadCount > 0;
  const hasUnreadBelow = useDebouncedValue(hasUnread, UNREAD_DELAY_MS) && hasUnread;
  if (!isAwayFromEnd && !hasUnreadBelow) return null;

  const label = hasUnread ? t('chat.newMessages', { count: unreadCount }) : t('chat.showNewest');
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      {hasUnread && (
        <Typography variant="secondary" weight="semibold" color="link">
          {label}
        </Typography>
      )}
      <Icon name="arrow-down" color="link" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    end: SPACING.md,
    bottom: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.raised,
  },
}));
