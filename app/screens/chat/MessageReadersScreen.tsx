import type { ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Avatar } from '@/src/components/Avatar';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/screen/Screen';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTranslation } from '@/src/i18n';
import { api } from '@/src/services/api/generated';

export function MessageReadersScreen({
  route,
  navigation,
}: RootStackScreenProps<'MessageReaders'>): ReactElement {
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const query = usePagedQuery(api.endpoints.listMessageReaders, { orgId, ...route.params });

  return (
    <Screen title={t('chat.readBy')}>
      <QueryList
        query={query}
        getSectionTitle={() => t('members.count', { count: query.firstPage?.totalCount ?? 0 })}
        renderItem={({ item }) => (
          <ListRow
            leading={<Avatar person={item} size={36} />}
            title={item.displayName}
            hasChevron
            onPress={() => navigation.navigate('MemberProfile', { userId: item.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            title={t('chat.noReaders.title')}
            hint={t('chat.noReaders.hint')}
          />
        }
      />
    </Screen>
  );
}
