import type { ReactElement } from 'react';
import { SyncTag } from '@/app/components/SyncTag';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { RowGroup, SectionTitle } from '@/src/components/Card';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { usePendingOrg } from '@/src/features/orgs/orgDetails';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import { OrgLogo } from './components/OrgLogo';
import { OwnerActions } from './components/OwnerActions';

export function OrgSetupScreen({ navigation }: RootStackScreenProps<'OrgSetup'>): ReactElement {
  const { t } = useTranslation();
  const org = usePendingOrg();
  const user = useCurrentUser();

  return (
    <Screen title={t('orgs.setup.title')}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            leading={<OrgLogo type={org.type} logoUrl={org.logoUrl} size={56} />}
            title={org.name}
            subtitle={[
              t(`orgs.types.${org.type}`),
              org.currencyCode,
              org.timeZone.replaceAll('_', ' '),
            ].join(' · ')}
            subtitleLineCount={2}
            tag={<SyncTag entry={org.outboxEntry} />}
            hasChevron
            onPress={() => navigation.navigate('OrgDetails')}
          />
        </RowGroup>
        <SectionTitle title={t('orgs.setup.people')} />
        <RowGroup>
          <ListRow
            icon="shield-checkmark-outline"
            title={t('members.access.title')}
            hasChevron
            onPress={() => navigation.navigate('MemberAccess')}
          />
          <ListRow
            icon="git-network-outline"
            title={t('departments.title')}
            hasChevron
            onPress={() => navigation.navigate('Departments')}
          />
          <ListRow
            icon="key-outline"
            title={t('orgs.invite.code')}
            value={org.inviteCode ?? undefined}
            hasChevron
            onPress={() => navigation.navigate('Invite')}
          />
        </RowGroup>
        {user.id === org.ownerId && <OwnerActions />}
      </ScrollContent>
    </Screen>
  );
}
