import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  FONT_FAMILIES,
  MAX_BAR_FONT_SCALE,
  TEXT_STYLES,
  type ColorName,
} from '@/src/constants/theme';
import { useHasLargeText } from '@/src/hooks/useHasLargeText';
import { useThemeColors } from '@/src/hooks/useTheme';

/** Headings grow less than body text, as the systems' own do, so that a long word fits a line. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof TEXT_STYLES, number>> = {
  display: MAX_BAR_FONT_SCALE,
  title: 1.7,
};

export interface TypographyProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
  isCentered?: boolean;
  /** Equal-width digits, for money and times. */
  isTabular?: boolean;
}

/** With large text `numberOfLines` doubles, unless `maxFontSizeMultiplier` limits the size. */
export function Typography({
  variant = 'body',
  weight,
  color = 'text',
  isCentered,
  isTabular,
  numberOfLines,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant],
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const colors = useThemeColors();
  const isLarge = useHasLargeText() && (maxFontSizeMultiplier ?? Infinity) > MAX_BAR_FONT_SCALE;
  return (
    <Text
      {...textProps}
      numberOfLines={numberOfLines && isLarge ? numberOfLines * 2 : numberOfLines}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
