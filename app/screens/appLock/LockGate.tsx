import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FeedbackProvider } from '@/src/components/overlays/FeedbackProvider';
import { useAppSelector } from '@/src/store/hooks';
import { LockScreen } from './LockScreen';

/** Covers every screen, sheet and toast. They stay mounted, so unsaved input outlasts the lock. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const isLocked = useAppSelector((state) => state.appLock.isLocked);
  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <FeedbackProvider>
            <LockScreen />
          </FeedbackProvider>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
