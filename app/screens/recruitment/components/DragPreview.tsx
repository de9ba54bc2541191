import { Portal } from '@gorhom/portal';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Avatar } from '@/src/components/Avatar';
import { Typography } from '@/src/components/Typography';
import { RADII, SHADOWS, SPACING } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import type { Candidate } from '@/src/services/api/generated';

const PREVIEW_WIDTH = 220;
const POINTER_CLEARANCE = 64;

interface DragPreviewProps {
  candidate: Candidate;
  pointer: SharedValue<{ x: number; y: number }>;
}

/** Follows the pointer in a portal, since a column clips its cards. */
export function DragPreview({ candidate, pointer }: DragPreviewProps): ReactElement {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - PREVIEW_WIDTH / 2 },
      { translateY: pointer.get().y - POINTER_CLEARANCE },
      { rotate: '-3deg' },
    ],
  }));

  return (
    <Portal>
      <Animated.View aria-hidden style={[styles.preview, positionStyle]}>
        <Avatar person={{ id: candidate.id, displayName: candidate.name }} size={32} />
        <Typography weight="semibold" numberOfLines={1} style={styles.name}>
          {candidate.name}
        </Typography>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    position: 'absolute',
    top: 0,
    start: 0,
    width: PREVIEW_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.raised,
    pointerEvents: 'none',
  },
  name: { flex: 1 },
}));
