import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, type TileColor } from '@/src/constants/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Typography } from './Typography';

/** A round icon, a heading and one line that say what a short screen is for. */
export function Introduction({
  icon,
  color = 'blue',
  title,
  hint,
}: {
  icon: IconName;
  color?: TileColor;
  title: string;
  hint: string;
}): ReactElement {
  return (
    <Column gap="sm" style={styles.container}>
      <IconTile isRound icon={icon} color={color} size={64} />
      <Typography role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </Typography>
      <Typography variant="secondary" color="secondaryText" isCentered>
        {hint}
      </Typography>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  title: { marginTop: SPACING.xs },
});
