import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TILE_COLORS, TONES, type TileColor, type Tone } from '@/src/constants/theme';
import { useThemeColors } from '@/src/hooks/useTheme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  /** A solid fill with a white icon. Without it the tile is tinted by `tone`. */
  color?: TileColor;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  color,
  tone = 'info',
  size = 44,
  isRound,
}: IconTileProps): ReactElement {
  const colors = useThemeColors();
  const backgroundColor = color ? TILE_COLORS[color] : colors[TONES[tone].background];
  const borderRadius = size * (isRound ? 0.5 : 0.3);

  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon
        name={icon}
        size={Math.round(size / 2)}
        color={color ? 'onPrimary' : TONES[tone].foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
