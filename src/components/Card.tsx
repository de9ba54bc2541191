import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SPACING } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { Typography } from './Typography';

export function Card({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.top, styles.bottom, styles.padded, style]}>
      {children}
    </View>
  );
}

interface RowGroupProps {
  children: ReactNode;
  /** A virtualized list draws its card one row at a time, and rounds only the ends. */
  isStart?: boolean;
  isEnd?: boolean;
}

/** A card of `ListRow`s. Each row draws a separator above itself, and the card clips the first. */
export function RowGroup({ children, isStart = true, isEnd = true }: RowGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.surface, isStart && styles.top, isEnd && styles.bottom]}>
      <View style={isStart && styles.clippedSeparator}>{children}</View>
    </View>
  );
}

export function SectionTitle({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <Typography
      role="heading"
      variant="secondary"
      weight="semibold"
      color="secondaryText"
      style={styles.sectionTitle}
    >
      {title}
    </Typography>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { backgroundColor: colors.surface, overflow: 'hidden' },
  top: { borderTopStartRadius: RADII.card, borderTopEndRadius: RADII.card },
  bottom: { borderBottomStartRadius: RADII.card, borderBottomEndRadius: RADII.card },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  clippedSeparator: { marginTop: -1 },
  sectionTitle: { marginTop: SPACING.xs, marginBottom: -2, paddingHorizontal: SPACING.xs },
}));
