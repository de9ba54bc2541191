import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII, SPACING, TILE_COLORS, type TileColor } from '@/src/constants/theme';
import { useHasLargeText } from '@/src/hooks/useHasLargeText';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ManagementTileProps {
  title: string;
  /** Live figures, such as "58 people · 2 openings". */
  caption: string;
  icon: IconName;
  color: TileColor;
  isLocked?: boolean;
  onPress: () => void;
}

/** A large coloured entry. Two share a line of a wrapping `Row`. */
export function ManagementTile({
  title,
  caption,
  icon,
  color,
  isLocked,
  onPress,
}: ManagementTileProps): ReactElement {
  const styles = useStyles();
  const flexBasis = useHasLargeText() ? '100%' : '40%';
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.tile, { flexBasis, backgroundColor: TILE_COLORS[color] }]}
    >
      <View style={styles.circle} />
      <Row style={styles.icons}>
        <Icon name={icon} size={28} color="onPrimary" />
        {isLocked && <Icon name="lock-closed" size={18} color="onPrimary" />}
      </Row>
      <Typography weight="semibold" color="onPrimary">
        {title}
      </Typography>
      <Typography variant="caption" color="onPrimary">
        {caption}
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    padding: 14,
    borderRadius: RADII.tile,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    top: -38,
    end: -30,
    width: 110,
    height: 110,
    borderRadius: RADII.pill,
    backgroundColor: colors.highlight,
  },
  icons: { justifyContent: 'space-between', marginBottom: SPACING.md },
}));
