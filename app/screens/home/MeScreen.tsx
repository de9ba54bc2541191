import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShortcuts, Widgets } from '@/app/components/Contributions';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Avatar } from '@/src/components/Avatar';
import { RowGroup } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { Column } from '@/src/components/Layout';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { ShortcutGrid } from '@/src/components/ShortcutGrid';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { RADII, SPACING } from '@/src/constants/theme';
import { refreshTags } from '@/src/features/connection/invalidation';
import { describeJob } from '@/src/features/members/memberText';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useCurrentUser } from '@/src/features/profile/profile';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import { addTagTypes, useGetMemberQuery } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';
import { TabScreen } from './components/TabScreen';

export function MeScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const org = useCurrentOrg();
  const user = useCurrentUser();
  const { data: member } = useGetMemberQuery({ orgId: org.id, userId: user.id });
  const shortcuts = useShortcuts('meShortcuts');

  const profileButton = (
    <Touchable
      accessibilityHint={t('account.profile.edit')}
      onPress={() => navigation.navigate('EditProfile')}
      style={styles.profile}
    >
      <View style={styles.ring}>
        <Avatar person={user} size={60} />
      </View>
      <Column isFlexible>
        <Typography variant="title" color="onPrimary" numberOfLines={1}>
          {user.displayName}
        </Typography>
        <Typography variant="secondary" color="onPrimary" numberOfLines={1}>
          {(member && describeJob(member)) || t(`members.roles.${org.role}`)}
        </Typography>
      </Column>
      <Icon name="chevron-forward" color="onPrimary" />
    </Touchable>
  );

  return (
    <TabScreen headerContent={profileButton}>
      <ScrollContent onRefresh={() => dispatch(refreshTags(addTagTypes))}>
        <Widgets slot="meCards" />
        <ShortcutGrid items={shortcuts} />
        <Widgets slot="meSections" />
        <RowGroup>
          <Widgets slot="meRows" />
        </RowGroup>
      </ScrollContent>
    </TabScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
  },
  ring: { padding: 2, borderRadius: RADII.pill, backgroundColor: colors.onPrimary },
}));
