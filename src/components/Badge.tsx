import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { MAX_BAR_FONT_SCALE, RADII } from '@/src/constants/theme';
import { useHasLargeText } from '@/src/hooks/useHasLargeText';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import { Typography } from './Typography';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps {
  count: number;
  isMuted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ count, isMuted, style }: BadgeProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const minWidth = useHasLargeText() ? 25 : 20;
  if (count === 0) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.unreadCount', { count })}
      style={[styles.badge, { minWidth }, isMuted && styles.muted, style]}
    >
      <Typography
        variant="caption"
        weight="semibold"
        color={isMuted ? 'secondaryText' : 'onPrimary'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Typography>
    </View>
  );
}

export function AttentionDot({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.dot, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.dangerFill,
  },
  muted: { backgroundColor: colors.fill },
  dot: {
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
