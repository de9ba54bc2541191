import { Portal } from '@gorhom/portal';
import { useEffect, useId, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '@/src/constants/theme';
import { useThemeColors } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';

export interface OverlayProps {
  isVisible: boolean;
  onClose: () => void;
}

/**
 * A dimmed layer above the navigator. Its content gets the transition's progress, from 0 to 1.
 * It is not a native modal, because iOS cannot open a picker while a modal is being dismissed.
 */
export function Overlay({
  isVisible,
  onClose,
  children,
}: OverlayProps & { children: (progress: SharedValue<number>) => ReactNode }): ReactElement | null {
  const { t } = useTranslation();
  const { scrim } = useThemeColors();
  // The portal host adds no keys, so removing an earlier overlay would remount this one.
  const portalKey = useId();
  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const [isMounted, setIsMounted] = useState(false);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return;
    progress.set(withTiming(isVisible ? 1 : 0, { duration: ANIMATION_DURATION_MS }));
    if (isVisible) return Keyboard.dismiss();

    const timer = setTimeout(() => setIsMounted(false), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible, isMounted, progress]);

  useEffect(() => {
    if (!isVisible) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isVisible, onClose]);

  if (!isMounted) return null;
  return (
    <Portal>
      <View
        key={portalKey}
        role="dialog"
        aria-modal={isVisible}
        aria-hidden={!isVisible}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, !isVisible && styles.closing]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: scrim }, scrimStyle]}>
          <Pressable
            role="button"
            aria-label={t('common.dismiss')}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        {children(progress)}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ closing: { pointerEvents: 'none' } });
