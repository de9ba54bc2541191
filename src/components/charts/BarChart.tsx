import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CHART_COLORS, RADII, SPACING } from '@/src/constants/theme';
import { useTranslation } from '@/src/i18n';
import { Typography } from '../Typography';

export interface Bar {
  id: string;
  label: string;
  value: number;
  /** Defaults to the formatted `value`. */
  valueText?: string;
}

interface BarChartProps {
  bars: Bar[];
  /** The value of a full-height bar. Defaults to the largest value. */
  maxValue?: number;
  color?: keyof typeof CHART_COLORS;
}

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 2;
const MAX_LABEL_WIDTH = 96;

/** Labelled vertical bars, which scroll sideways when they do not fit. */
export function BarChart({
  bars,
  maxValue = Math.max(1, ...bars.map((bar) => bar.value)),
  color = 'blue',
}: BarChartProps): ReactElement {
  const { formatNumber } = useTranslation();
  const backgroundColor = CHART_COLORS[color];
  const maxWidth = MAX_LABEL_WIDTH * useWindowDimensions().fontScale;

  return (
    <ScrollView horizontal contentContainerStyle={styles.content}>
      {bars.map(({ id, label, value, valueText = formatNumber(value) }) => {
        const height = Math.max((value / maxValue) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
        return (
          <View
            key={id}
            accessible
            role="img"
            aria-label={`${label}: ${valueText}`}
            style={styles.column}
          >
            <Typography variant="secondary" weight="semibold" isTabular>
              {valueText}
            </Typography>
            <View style={[styles.bar, { height, backgroundColor }]} />
            <Typography
              variant="caption"
              color="secondaryText"
              numberOfLines={1}
              style={{ maxWidth }}
            >
              {label}
            </Typography>
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'flex-end', gap: SPACING.sm },
  column: { flexGrow: 1, minWidth: 44, alignItems: 'center', gap: SPACING.xs },
  bar: { width: 32, borderTopStartRadius: RADII.tag, borderTopEndRadius: RADII.tag },
});
