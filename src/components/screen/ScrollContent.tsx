import type { ReactElement, ReactNode, Ref } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { SPACING } from '@/src/constants/theme';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import { usePullToRefresh } from '@/src/hooks/usePullToRefresh';

/** Keeps a focused field clear of the screen's footer, which rides on the keyboard. */
const KEYBOARD_CLEARANCE = 110;

interface ScrollContentProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
  gap?: keyof typeof SPACING;
  onRefresh?: () => PromiseLike<unknown>;
}

export function ScrollContent({
  ref,
  children,
  gap = 'md',
  onRefresh,
}: ScrollContentProps): ReactElement {
  const paddingBottom = useBottomInset() + SPACING.lg;
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <KeyboardAwareScrollView
      ref={ref}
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
