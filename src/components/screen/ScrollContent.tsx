import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING } from '@/src/constants/theme';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import { usePullToRefresh } from '@/src/hooks/usePullToRefresh';

/** Keeps a focused field clear of the screen's footer, which rides on the keyboard. */
const KEYBOARD_CLEARANCE = 110;

interface ScrollContentProps {
  children: ReactNode;
  gap?: keyof typeof SPACING;
  onRefresh?: () => PromiseLike<unknown>;
}

export function ScrollContent({
  children,
  gap = 'md',
  onRefresh,
}: ScrollContentProps): ReactElement {
  const paddingBottom = useBottomInset() + SPACING.lg;
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      contentContainerStyle={[styles.content, { gap: SPACING[gap], paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SPACING.lg } });
