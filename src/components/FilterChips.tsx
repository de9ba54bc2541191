import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { RADII, SPACING } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import type { Option } from './SegmentedControl';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface FilterChipsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of pills that scrolls from one screen edge to the other, for choosing one filter. */
export function FilterChips<Value>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selected]}>
              <Typography
                variant="secondary"
                weight="semibold"
                color={isSelected ? 'onPrimary' : 'secondaryText'}
              >
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  target: { paddingVertical: SPACING.xs },
  chip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.primary },
}));
