import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '@/src/constants/theme';

const ACTIVATION_DISTANCE = 20;
const COMMIT_DISTANCE = 50;

interface PeriodSwiperProps {
  /** `direction` is 1 for the next period and -1 for the previous one. */
  onSwipe: (direction: 1 | -1) => void;
  children: ReactNode;
}

export function PeriodSwiper({ onSwipe, children }: PeriodSwiperProps): ReactElement {
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      const changesPeriod = isCompleted && Math.abs(translationX) >= COMMIT_DISTANCE;
      if (changesPeriod) onSwipe(translationX < 0 ? 1 : -1);
      // A new period slides in from the opposite side.
      const startOffset = changesPeriod ? -translationX : translationX;
      offset.set(
        withSequence(
          withTiming(startOffset, { duration: 0 }),
          withTiming(0, { duration: ANIMATION_DURATION_MS }),
        ),
      );
    });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.frame, slideStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
