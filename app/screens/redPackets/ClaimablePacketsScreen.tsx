import type { ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { IconTile } from '@/src/components/IconTile';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/screen/Screen';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { Tag } from '@/src/components/Tag';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTranslation } from '@/src/i18n';
import { api } from '@/src/services/api/generated';

export function ClaimablePacketsScreen({
  navigation,
}: RootStackScreenProps<'ClaimablePackets'>): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery(api.endpoints.listClaimablePackets, { orgId: useCurrentOrg().id });

  return (
    <Screen title={t('redPackets.claimable.title')}>
      <QueryList
        query={query}
        renderItem={({ item }) => (
          <ListRow
            leading={<IconTile icon="gift" color="red" />}
            title={item.greeting || t('redPackets.defaultGreeting')}
            subtitle={[item.sender.displayName, item.conversationTitle].filter(Boolean).join(' · ')}
            tag={
              <Tag
                tone="danger"
                label={t('redPackets.claimable.remaining', {
                  count: item.count - item.claimedCount,
                })}
              />
            }
            onPress={() => navigation.navigate('RedPacket', { redPacketId: item.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="gift"
            tone="danger"
            title={t('redPackets.claimable.emptyTitle')}
            hint={t('redPackets.claimable.emptyHint')}
            action={{
              label: t('redPackets.form.submit'),
              onPress: () => navigation.navigate('RedPacketForm'),
            }}
          />
        }
      />
    </Screen>
  );
}
