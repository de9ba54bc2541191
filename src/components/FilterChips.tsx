import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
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
  const scrollRef = useRef<ScrollView>(null);
  const [centersByValue, setCentersByValue] = useState<Record<string, number>>({});
  const { width: windowWidth } = useWindowDimensions();
  const scrollOffset = Math.max((centersByValue[String(value)] ?? 0) - windowWidth / 2, 0);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  function recordCenter(option: Option<Value>, { x, width }: LayoutRectangle): void {
    setCentersByValue((centers) => ({ ...centers, [String(option.value)]: x + width / 2 }));
  }

  return (
    <ScrollView
      ref={scrollRef}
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
            onLayout={({ nativeEvent }) => recordCenter(option, nativeEvent.layout)}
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
