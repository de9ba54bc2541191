import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  FONT_FAMILIES,
  MAX_BAR_FONT_SCALE,
  TEXT_STYLES,
  type ColorName,
} from '@/src/constants/theme';
import { useThemeColors } from '@/src/hooks/useTheme';

export interface TypographyProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
  isCentered?: boolean;
  /** Equal-width digits, for money and times. */
  isTabular?: boolean;
}

export function Typography({
  variant = 'body',
  weight,
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Text
      maxFontSizeMultiplier={variant === 'display' ? MAX_BAR_FONT_SCALE : undefined}
      {...textProps}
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
