import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';

/** The coloured panel with rounded bottom corners at the top of every screen. */
export function HeaderPanel({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return <View style={[styles.panel, { paddingTop: top }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    zIndex: 1,
    paddingHorizontal: SPACING.md,
    paddingBottom: 10,
    borderBottomStartRadius: RADII.sheet,
    borderBottomEndRadius: RADII.sheet,
    backgroundColor: colors.header,
  },
}));
