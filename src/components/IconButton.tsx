import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, type ColorName } from '@/src/constants/theme';
import { useThemeColors } from '@/src/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  background,
  size,
}: IconButtonProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.face, background && { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={size ?? (background ? 20 : 24)} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: SIZES.touchTarget, height: SIZES.touchTarget, padding: 4 },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
});
