import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { MAX_BAR_FONT_SCALE, type ColorName } from '@/src/constants/theme';
import { useHasLargeText } from '@/src/hooks/useHasLargeText';
import { useThemeColors } from '@/src/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** An icon up to this size stands beside text and grows with it. */
const MAX_INLINE_SIZE = 22;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'secondaryText' }: IconProps): ReactElement {
  const scale = useHasLargeText() && size <= MAX_INLINE_SIZE ? MAX_BAR_FONT_SCALE : 1;
  return <Ionicons aria-hidden name={name} size={size * scale} color={useThemeColors()[color]} />;
}
