import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import type { AvatarPerson } from '../Avatar';
import { Column } from '../Layout';
import { ContentAccessContext, useContentAccessState } from './contentAccess';
import { HeaderPanel } from './HeaderPanel';
import { AVATAR_OVERHANG, OverlappingAvatar } from './ProfileHeading';
import { ScreenSlotsContext } from './ScreenSlots';
import { TitleBar, type TitleBarProps } from './TitleBar';

export interface ScreenProps extends TitleBarProps {
  /** Shown in the header panel, under the title. */
  headerContent?: ReactNode;
  /** Their avatar overlaps the header's bottom edge. */
  headerPerson?: AvatarPerson;
  /** A fixed bar of buttons, which stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen that is pushed over the tabs. Its child is a `ScrollContent`, `QueryView` or `QueryList`. */
export function Screen({
  headerContent,
  headerPerson,
  footer,
  actions,
  children,
  ...titleBarProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { banner } = useContext(ScreenSlotsContext);
  const contentAccess = useContentAccessState();

  return (
    <Column isFlexible>
      <HeaderPanel>
        <TitleBar {...titleBarProps} actions={contentAccess.isUnavailable ? [] : actions} />
        {headerContent}
        {headerPerson && <OverlappingAvatar person={headerPerson} />}
      </HeaderPanel>
      {headerPerson && <View style={styles.avatarClearance} />}
      {banner}
      <ContentAccessContext value={contentAccess}>
        <Column isFlexible>{children}</Column>
      </ContentAccessContext>
      {footer && !contentAccess.isUnavailable && (
        <KeyboardStickyView offset={{ opened: Math.max(bottom - SPACING.md, 0) }}>
          <View style={[styles.footer, { paddingBottom: Math.max(bottom, SPACING.md) }]}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatarClearance: { height: AVATAR_OVERHANG },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.fill,
    backgroundColor: colors.surface,
  },
}));
