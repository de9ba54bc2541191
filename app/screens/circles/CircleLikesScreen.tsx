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

export function CircleLikesScreen({
  navigation,
  route,
}: RootStackScreenProps<'CircleLikes'>): ReactElement {
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const query = usePagedQuery(api.endpoints.listCircleLikes, {
    orgId,
    postId: route.params.postId,
  });

  return (
    <Screen title={t('circles.likes.title')}>
      <QueryList
        query={query}
        renderItem={({ item }) => (
          <ListRow
            leading={<Avatar person={item} />}
            title={item.displayName}
            hasChevron
            onPress={() => navigation.navigate('MemberProfile', { userId: item.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="heart"
            title={t('circles.likes.emptyTitle')}
            hint={t('circles.likes.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
