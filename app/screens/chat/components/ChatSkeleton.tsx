import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/src/components/states/Skeleton';
import { RADII, SPACING } from '@/src/constants/theme';
import { useBottomInset } from '@/src/hooks/useBottomInset';

const BUBBLE_WIDTH_PERCENTS = [58, 40, 66, 48, 34];

export function ChatSkeleton(): ReactElement {
  const paddingBottom = useBottomInset() + SPACING.md;
  return (
    <Skeleton style={[styles.container, { paddingBottom }]}>
      {BUBBLE_WIDTH_PERCENTS.map((widthPercent, index) => (
        <View key={widthPercent} style={index % 2 === 1 && styles.ownBubble}>
          <SkeletonBlock width={`${widthPercent}%`} height={44} radius={RADII.card} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', gap: SPACING.md, padding: SPACING.md },
  ownBubble: { alignItems: 'flex-end' },
});
