import type { ReactElement } from 'react';
import { RADII, SHADOWS, SIZES, SPACING } from '@/src/constants/theme';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import type { ListQuery } from '@/src/hooks/usePagedQuery';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { Icon } from './Icon';
import { useIsContentUnavailable } from './screen/contentAccess';
import { Touchable } from './Touchable';

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  /** Hides the button while this list shows an empty state with its own button. */
  listQuery?: ListQuery<unknown>;
}

/** Hidden while its screen shows the denied or deleted state. */
export function FloatingButton({
  label,
  onPress,
  listQuery,
}: FloatingButtonProps): ReactElement | null {
  const styles = useStyles();
  const bottom = useBottomInset() + SPACING.lg;
  const isContentUnavailable = useIsContentUnavailable();
  if (isContentUnavailable || listQuery?.data?.length === 0) return null;
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, { bottom }]}>
      <Icon name="add" size={30} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    end: SPACING.lg,
    width: SIZES.floatingButton,
    height: SIZES.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.raised,
  },
}));
