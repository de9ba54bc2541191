import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { ColorName } from '@/src/constants/theme';
import { useThemeColors } from '@/src/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'secondaryText' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useThemeColors()[color]} />;
}
