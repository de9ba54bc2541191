import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, type TileColor } from '@/src/constants/theme';
import { useHasLargeText } from '@/src/hooks/useHasLargeText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface ShortcutItem {
  label: string;
  icon: IconName;
  color: TileColor;
  onPress: () => void;
}

export function ShortcutGrid({ items }: { items: ShortcutItem[] }): ReactElement | null {
  const width = useHasLargeText() ? '50%' : '25%';
  if (items.length === 0) return null;

  return (
    <Card style={styles.grid}>
      {items.map(({ label, icon, color, onPress }) => (
        <Touchable key={label} onPress={onPress} style={[styles.item, { width }]}>
          <IconTile icon={icon} color={color} />
          <Typography variant="caption" weight="medium" isCentered>
            {label}
          </Typography>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 0, paddingVertical: SPACING.sm },
  item: { alignItems: 'center', gap: 6, paddingVertical: SPACING.sm },
});
