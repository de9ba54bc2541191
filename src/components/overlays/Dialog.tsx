import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING, type Tone } from '@/src/constants/theme';
import { useHasLargeText } from '@/src/hooks/useHasLargeText';
import { createThemedStyles } from '@/src/hooks/useTheme';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Typography } from '../Typography';
import { Overlay, type OverlayProps } from './Overlay';

export interface DialogContent {
  icon: IconName;
  title: string;
  message: string;
}

interface DialogProps extends OverlayProps, DialogContent {
  tone?: Tone;
  children: ReactNode;
}

function DialogPanel({
  progress,
  ...props
}: DialogProps & { progress: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const paddingVertical = useSafeAreaInsets().top + SPACING.sm;
  const paddingHorizontal = useHasLargeText() ? SPACING.md : SPACING.xxl;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.95 + progress.get() * 0.05 }],
  }));

  return (
    <View style={[styles.container, { paddingVertical, paddingHorizontal }]}>
      <Animated.View style={[styles.panel, fadeStyle]}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <IconTile isRound icon={props.icon} size={60} tone={props.tone} />
          <Typography role="heading" variant="title" isCentered numberOfLines={3}>
            {props.title}
          </Typography>
          <Typography variant="secondary" color="secondaryText" isCentered>
            {props.message}
          </Typography>
        </ScrollView>
        {props.children}
      </Animated.View>
    </View>
  );
}

/** A centred panel with a round icon, a title and a message above `children`. */
export function Dialog(props: DialogProps): ReactElement {
  return (
    <Overlay {...props}>{(progress) => <DialogPanel {...props} progress={progress} />}</Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    gap: SPACING.xs,
    padding: SPACING.xl,
    paddingBottom: SPACING.lg,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  content: { alignItems: 'center', gap: SPACING.md, paddingBottom: SPACING.md },
}));
