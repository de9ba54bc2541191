import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { RADII, SPACING } from '@/src/constants/theme';
import { useHasLargeText } from '@/src/hooks/useHasLargeText';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Segments that do not fit scroll sideways. With large text they wrap, so that all stay in view. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const segments = options.map((option) => (
    <Touchable
      key={option.value}
      role="tab"
      aria-selected={option.value === value}
      onPress={() => onChange(option.value)}
      style={styles.target}
    >
      <View style={[styles.segment, option.value === value && styles.selected]}>
        <Typography
          variant="secondary"
          weight="semibold"
          color={option.value === value ? 'onPrimary' : 'secondaryText'}
          style={styles.label}
        >
          {option.label}
        </Typography>
      </View>
    </Touchable>
  ));

  if (hasLargeText) {
    return (
      <View role="tablist" style={[styles.track, styles.wrappingTrack]}>
        {segments}
      </View>
    );
  }
  return (
    <View role="tablist" style={styles.track}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {segments}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: RADII.pill, overflow: 'hidden', backgroundColor: colors.fill },
  wrappingTrack: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.sheet + SPACING.sm,
  },
  content: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  target: { flexGrow: 1, paddingVertical: SPACING.xs },
  segment: {
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: 9,
    borderRadius: RADII.pill,
  },
  selected: { backgroundColor: colors.primary },
  label: { fontSize: 13 },
}));
