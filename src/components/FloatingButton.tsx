import type { ReactElement } from 'react';
import { RADII, SHADOWS, SIZES, SPACING } from '@/src/constants/theme';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function FloatingButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const bottom = useBottomInset() + SPACING.lg;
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
