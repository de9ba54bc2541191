import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/src/components/Badge';
import { Icon } from '@/src/components/Icon';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { MAX_BAR_FONT_SCALE, RADII, SHADOWS, SPACING } from '@/src/constants/theme';
import { selectUnreadCounts } from '@/src/features/chat/useConversations';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import { useAppSelector } from '@/src/store/hooks';

const TABS = [
  { name: 'collaboration', icon: 'chatbubbles' },
  { name: 'management', icon: 'grid' },
  { name: 'me', icon: 'person' },
] as const;

export type TabName = (typeof TABS)[number]['name'];

export function PillTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const unreadCount = useAppSelector((rootState) => selectUnreadCounts(rootState)[orgId] ?? 0);

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - SPACING.xs, 10) }]}
    >
      {TABS.map(({ name, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'onPrimary' : 'secondaryText';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
            <Typography
              variant={isSelected ? 'secondary' : 'caption'}
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {t(`common.tabs.${name}`)}
            </Typography>
            {name === 'collaboration' && (
              <Badge count={unreadCount} style={isSelected ? styles.pillBadge : styles.iconBadge} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    paddingTop: 10,
    paddingHorizontal: SPACING.sm,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.bar,
  },
  tab: {
    flexShrink: 1,
    minWidth: 64,
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedTab: {
    flexShrink: 0,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  pillBadge: { position: 'absolute', top: -4, end: -2 },
  iconBadge: { position: 'absolute', top: -4, start: '56%' },
}));
