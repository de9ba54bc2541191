import { useState, type ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Avatar } from '@/src/components/Avatar';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/screen/Screen';
import { SearchField } from '@/src/components/SearchField';
import { EmptyState } from '@/src/components/states/EmptyState';
import { NoResults } from '@/src/components/states/NoResults';
import { Notice } from '@/src/components/states/Notice';
import { QueryList } from '@/src/components/states/QueryList';
import { Tag } from '@/src/components/Tag';
import { describeJob } from '@/src/features/members/memberText';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useSearchText } from '@/src/hooks/useSearchText';
import { useTranslation } from '@/src/i18n';
import { api, type Invitation } from '@/src/services/api/generated';
import { InvitationSheet } from './components/InvitationSheet';

export function InvitationsScreen({
  navigation,
  route,
}: RootStackScreenProps<'Invitations'>): ReactElement {
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const [sheet, setSheet] = useState<{ invitation: Invitation; isVisible: boolean }>();
  const { searchText, searchFieldProps } = useSearchText(route.params.searchText);
  const query = usePagedQuery(
    api.endpoints.listInvitations,
    { orgId, searchText },
    { keepsPreviousData: true },
  );

  const emptyState = searchText ? (
    <NoResults searchText={searchText} />
  ) : (
    <EmptyState
      icon="mail"
      title={t('invitations.empty.title')}
      hint={t('invitations.empty.hint')}
      action={{
        label: t('imports.kinds.roster.title'),
        onPress: () => navigation.navigate('ImportFile', { kind: 'roster' }),
      }}
    />
  );

  return (
    <Screen
      title={t('invitations.title')}
      actions={[
        {
          icon: 'share-outline',
          label: t('recruitment.invite.confirm'),
          onPress: () => navigation.navigate('Invite'),
        },
      ]}
    >
      <QueryList
        query={query}
        header={
          <>
            <SearchField {...searchFieldProps} placeholder={t('members.searchByName')} />
            {Boolean(query.data?.length) && (
              <Notice tone="info" icon="mail-outline" text={t('invitations.hint')} />
            )}
          </>
        }
        renderItem={({ item }) => (
          <ListRow
            leading={<Avatar person={{ id: item.name, displayName: item.name }} />}
            title={item.name}
            subtitle={describeJob(item) || (item.email ?? item.phone)}
            tag={<Tag tone="warning" label={t('invitations.invited')} />}
            onPress={() => setSheet({ invitation: item, isVisible: true })}
          />
        )}
        emptyState={emptyState}
      />
      {sheet && (
        <InvitationSheet {...sheet} onClose={() => setSheet({ ...sheet, isVisible: false })} />
      )}
    </Screen>
  );
}
