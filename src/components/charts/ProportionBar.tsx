import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CHART_COLORS, RADII, SPACING, type ColorName } from '@/src/constants/theme';
import { useHasLargeText } from '@/src/hooks/useHasLargeText';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import { Column, Row } from '../Layout';
import { Typography } from '../Typography';

type ChartColor = keyof typeof CHART_COLORS;

export interface ProportionSegment {
  label: string;
  value: number;
  color: ChartColor;
}

/** Chart colours are too light for text, so each figure takes the matching text colour. */
const TEXT_COLORS: Record<ChartColor, ColorName> = {
  green: 'success',
  orange: 'warning',
  blue: 'link',
  red: 'danger',
};

/** One stacked bar above the figure of each of its segments. */
export function ProportionBar({ segments }: { segments: ProportionSegment[] }): ReactElement {
  const styles = useStyles();
  const { formatNumber } = useTranslation();
  const flexBasis = useHasLargeText() ? '40%' : 0;
  const drawnSegments = segments.filter((segment) => segment.value > 0);

  return (
    <Column gap="md">
      <View style={[styles.track, drawnSegments.length === 0 && styles.emptyTrack]}>
        {drawnSegments.map(({ label, value, color }) => (
          <View
            key={label}
            style={[styles.segment, { flex: value, backgroundColor: CHART_COLORS[color] }]}
          />
        ))}
      </View>
      <Row canWrap gap="xs" style={styles.figures}>
        {segments.map(({ label, value, color }) => (
          <Column key={label} accessible style={{ flexGrow: 1, flexBasis }}>
            <Typography variant="title" color={TEXT_COLORS[color]} isCentered isTabular>
              {formatNumber(value)}
            </Typography>
            <Typography variant="caption" color="secondaryText" isCentered>
              {label}
            </Typography>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', gap: 3, height: 10, borderRadius: RADII.pill, overflow: 'hidden' },
  emptyTrack: { backgroundColor: colors.fill },
  segment: { minWidth: SPACING.xs },
  figures: { alignItems: 'flex-start' },
}));
