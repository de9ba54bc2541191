import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { MAX_BAR_FONT_SCALE, RADII, RED_PACKET_COLORS, SHADOWS } from '@/src/constants/theme';
import { useTranslation } from '@/src/i18n';

export const OPEN_BUTTON_SIZE = 92;
export const ROTATION_DURATION_MS = 700;

interface OpenButtonProps {
  isOpening: boolean;
  onPress: () => void;
}

/** A gold disc that rotates around its vertical axis while `isOpening`. */
export function OpenButton({ isOpening, onPress }: OpenButtonProps): ReactElement {
  const { t } = useTranslation();
  const angle = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: 600 }, { rotateY: `${angle.get()}deg` }],
  }));

  useEffect(() => {
    angle.set(isOpening ? withRepeat(withTiming(360, { duration: ROTATION_DURATION_MS }), -1) : 0);
  }, [isOpening, angle]);

  return (
    <Touchable aria-busy={isOpening} disabled={isOpening} onPress={() => onPress()}>
      <Animated.View style={[styles.disc, rotationStyle]}>
        <Typography variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
          {t('redPackets.open')}
        </Typography>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: OPEN_BUTTON_SIZE,
    height: OPEN_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: RED_PACKET_COLORS.gold,
    boxShadow: SHADOWS.raised,
  },
  label: { color: RED_PACKET_COLORS.footer },
});
