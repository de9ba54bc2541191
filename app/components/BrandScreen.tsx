import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Circle, Defs, Path, Pattern, Rect, Svg } from 'react-native-svg';
import { Typography } from '@/src/components/Typography';
import { LIGHT_COLORS, MAX_BAR_FONT_SCALE, RADII, SPACING } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';

const PATTERN_SIZE = 64;
const PATTERN_CENTERS = [
  [0, 0],
  [64, 0],
  [0, 64],
  [64, 64],
  [32, 32],
];
const HERO_HEIGHT_FRACTION = 0.4;
const SHEET_OVERLAP = 36;
/** Keeps the button under the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

function Logo(): ReactElement {
  return (
    <Svg width={74} height={74} viewBox="0 0 100 100">
      <Path
        d="M45.5 9.5a7 7 0 0 1 9 0l33 26a7 7 0 0 1 2.5 5.5v33a8 8 0 0 1-8 8H37L25 92.5a3 3 0 0 1-5-2.3V82h-2a8 8 0 0 1-8-8V41a7 7 0 0 1 2.5-5.5z"
        fill={LIGHT_COLORS.primary}
      />
      <Circle cx={31} cy={55} r={6.5} fill={LIGHT_COLORS.onPrimary} />
      <Circle cx={50} cy={55} r={6.5} fill={LIGHT_COLORS.accent} />
      <Circle cx={69} cy={55} r={6.5} fill={LIGHT_COLORS.onPrimary} />
    </Svg>
  );
}

function BackgroundPattern(): ReactElement {
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <Pattern
          id="circles"
          width={PATTERN_SIZE}
          height={PATTERN_SIZE}
          patternUnits="userSpaceOnUse"
        >
          {PATTERN_CENTERS.map(([x, y]) => (
            <Circle
              key={`${x},${y}`}
              cx={x}
              cy={y}
              r={PATTERN_SIZE / 2}
              fill="none"
              stroke={LIGHT_COLORS.highlight}
            />
          ))}
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#circles)" />
    </Svg>
  );
}

interface BrandScreenProps {
  title: string;
  hint: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The logo on a patterned ground above a rounded sheet, for the screens before the first org. */
export function BrandScreen({ title, hint, footer, children }: BrandScreenProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <View style={StyleSheet.absoluteFill}>
        <BackgroundPattern />
      </View>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={[styles.hero, { minHeight: height * HERO_HEIGHT_FRACTION }]}>
          <View style={styles.logo}>
            <Logo />
          </View>
          <Typography variant="display" color="onPrimary">
            Teamhall
          </Typography>
          <Typography color="onPrimary" isCentered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t('auth.tagline')}
          </Typography>
        </View>
        <View style={[styles.sheet, { paddingBottom: Math.max(bottom - SPACING.md, SPACING.sm) }]}>
          <View style={styles.heading}>
            <Typography role="heading" variant="title">
              {title}
            </Typography>
            <Typography variant="secondary" color="secondaryText">
              {hint}
            </Typography>
          </View>
          {children}
          <View style={styles.footer}>{footer}</View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.primary },
  content: { flexGrow: 1 },
  hero: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
    paddingBottom: SHEET_OVERLAP + SPACING.xl,
  },
  logo: {
    marginBottom: SPACING.sm,
    padding: 11,
    borderRadius: RADII.sheet + 2,
    backgroundColor: colors.onPrimary,
  },
  sheet: {
    flexGrow: 1,
    gap: SPACING.lg,
    marginTop: -SHEET_OVERLAP,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xxl,
    borderTopStartRadius: SHEET_OVERLAP,
    borderTopEndRadius: SHEET_OVERLAP,
    backgroundColor: colors.background,
  },
  heading: { gap: SPACING.xs },
  footer: { marginTop: 'auto' },
}));
