import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ANIMATION_DURATION_MS, RADII, SHADOWS, SPACING } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { Icon } from '../Icon';
import { Typography } from '../Typography';

export interface ToastOptions {
  text: string;
  tone: 'success' | 'danger';
}

/** Appears over the title, where it hides no content and the keyboard cannot cover it. */
export function ToastMessage({ text, tone }: ToastOptions): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.container, { top }]}>
      <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)} style={styles.toast}>
        <Icon name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'} color={tone} />
        <Typography role="alert" variant="secondary" weight="medium" style={styles.text}>
          {text}
        </Typography>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    start: SPACING.lg,
    end: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    minWidth: '66%',
    maxWidth: '100%',
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.fill,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.raised,
  },
  text: { flexShrink: 1 },
}));
