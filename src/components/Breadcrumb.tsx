import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SIZES, SPACING } from '@/src/constants/theme';
import { Icon } from './Icon';
import type { Option } from './SegmentedControl';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface BreadcrumbProps<Value> {
  /** From the root to the current location. */
  items: Option<Value>[];
  onSelect: (value: Value) => void;
}

export function Breadcrumb<Value>({ items, onSelect }: BreadcrumbProps<Value>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {items.slice(0, -1).map(({ value, label }) => (
        <Touchable
          key={String(value)}
          role="link"
          onPress={() => onSelect(value)}
          style={styles.link}
        >
          <Typography variant="secondary" weight="semibold" color="link">
            {label}
          </Typography>
          <Icon name="chevron-forward" size={16} />
        </Touchable>
      ))}
      <Typography variant="secondary" color="secondaryText">
        {items.at(-1)?.label}
      </Typography>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginVertical: -SPACING.sm },
  content: {
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.xs,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
  },
});
