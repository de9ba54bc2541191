import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '@/src/constants/theme';
import { useHasLargeText } from '@/src/hooks/useHasLargeText';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: LayoutProps): ReactElement {
  return (
    <View {...props} style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]} />
  );
}

export function Row({
  canWrap,
  gap = 'sm',
  style,
  ...props
}: LayoutProps & { canWrap?: boolean }): ReactElement {
  return <Column {...props} gap={gap} style={[styles.row, canWrap && styles.wrapping, style]} />;
}

/** A `Row` that becomes a `Column` when the text is large. */
export function StackingRow({ style, ...props }: LayoutProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return <Row {...props} style={[style, hasLargeText && styles.stacked]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
});
