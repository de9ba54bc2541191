import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { Typography } from '../Typography';
import { Overlay, type OverlayProps } from './Overlay';

const DISMISS_DISTANCE = 80;

interface SheetProps extends OverlayProps {
  title?: string;
  /** Fills most of the screen and leaves scrolling to its content, such as a long list. */
  isTall?: boolean;
  /** Rendered outside the screen's tree: it gets no Formik context, and owns its inputs' state. */
  children: ReactNode;
}

function SheetPanel({
  title,
  isTall,
  onClose,
  progress,
  children,
}: SheetProps & { progress: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height }],
  }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => progress.set(1 - Math.max(translationY, 0) / height))
    .onEnd(({ translationY }) =>
      translationY > DISMISS_DISTANCE ? onClose() : progress.set(withTiming(1)),
    );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={[styles.container, { paddingTop: top + SPACING.xxl }]}
    >
      <Animated.View style={[styles.panel, isTall && styles.tallPanel, slideStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            {Boolean(title) && (
              <Typography role="heading" variant="title" numberOfLines={2}>
                {title}
              </Typography>
            )}
          </View>
        </GestureDetector>
        {isTall ? (
          children
        ) : (
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: Math.max(bottom, SPACING.lg) }}
          >
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

export function Sheet(props: SheetProps): ReactElement {
  return (
    <Overlay {...props}>{(progress) => <SheetPanel {...props} progress={progress} />}</Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  panel: {
    flexShrink: 1,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  tallPanel: { flex: 1, backgroundColor: colors.background },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.inactiveControl,
  },
}));
