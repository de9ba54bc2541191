import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { MAX_BAR_FONT_SCALE, RADII, SPACING, TILE_COLORS } from '@/src/constants/theme';
import { useAttendanceText } from '@/src/features/attendance/useAttendanceText';
import { useThemeColors } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import type { CheckInResult } from '@/src/services/api/generated';

const DIAMETER = 156;
const RESULT_COLORS: Record<CheckInResult, string> = {
  normal: TILE_COLORS.blue,
  late: TILE_COLORS.amber,
  early: TILE_COLORS.amber,
  outside: TILE_COLORS.red,
};

interface CheckInButtonProps {
  label: string;
  localTime: string;
  /** The predicted result. Without one the button is disabled. */
  result: CheckInResult | undefined;
  isLoading: boolean;
  onPress: () => void;
}

export function CheckInButton({
  label,
  localTime,
  result,
  isLoading,
  onPress,
}: CheckInButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatLocalTime } = useAttendanceText();
  const colors = useThemeColors();
  const backgroundColor = result ? RESULT_COLORS[result] : colors.fill;
  const resultText = result
    ? t(`attendance.flags.${result}`)
    : t('attendance.checkIn.needsPosition');
  const textProps = {
    color: result ? 'onPrimary' : 'secondaryText',
    isCentered: true,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  } as const;

  return (
    <View style={styles.container}>
      <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor }]} />
      <Touchable
        aria-label={`${label}, ${resultText}`}
        aria-busy={isLoading}
        disabled={!result || isLoading}
        onPress={() => onPress()}
        style={[styles.button, { backgroundColor }]}
      >
        {isLoading ? (
          <ActivityIndicator size="large" color={colors.onPrimary} />
        ) : (
          <>
            <Typography {...textProps} variant="title">
              {label}
            </Typography>
            <Typography {...textProps} isTabular>
              {formatLocalTime(localTime)}
            </Typography>
            <Typography {...textProps} variant="secondary" weight="semibold">
              {resultText}
            </Typography>
          </>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', padding: SPACING.md },
  halo: { borderRadius: RADII.pill, opacity: 0.14 },
  button: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.md,
    borderRadius: RADII.pill,
  },
});
