import type { ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Button } from '@/src/components/Button';
import { RowGroup } from '@/src/components/Card';
import { ListRow } from '@/src/components/ListRow';
import { ShortcutGrid, type ShortcutItem } from '@/src/components/ShortcutGrid';
import { Tag } from '@/src/components/Tag';
import { Typography } from '@/src/components/Typography';
import { hasHrFeatures, useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTranslation } from '@/src/i18n';
import { api } from '@/src/services/api/generated';

const COLLECTION_PAGE_SIZE = 3;

/** The shortcuts, then rows for the packets to claim and for each open collection. */
export function WalletActions(): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const org = useCurrentOrg();
  const packetQuery = usePagedQuery(api.endpoints.listClaimablePackets, { orgId: org.id });
  const collectionQuery = usePagedQuery(api.endpoints.listOpenCollections, {
    orgId: org.id,
    limit: COLLECTION_PAGE_SIZE,
  });
  const packetCount = packetQuery.firstPage?.totalCount ?? 0;

  const shortcuts: ShortcutItem[] = [
    {
      label: t('wallet.collect.title'),
      icon: 'arrow-down',
      color: 'green',
      onPress: () => navigation.navigate('Collect'),
    },
    {
      label: t('wallet.pay.title'),
      icon: 'arrow-up',
      color: 'blue',
      onPress: () => navigation.navigate('Pay'),
    },
    {
      label: t('redPackets.title'),
      icon: 'gift',
      color: 'red',
      onPress: () => navigation.navigate('RedPacketForm'),
    },
  ];
  const slipShortcut: ShortcutItem = {
    label: t('payroll.own.title'),
    icon: 'receipt',
    color: 'indigo',
    onPress: () => navigation.navigate('OwnSalarySlips'),
  };
  const chartShortcut: ShortcutItem = {
    label: t('wallet.cashFlow.shortcut'),
    icon: 'stats-chart',
    color: 'teal',
    onPress: () => navigation.navigate('CashFlow'),
  };

  return (
    <>
      <Typography variant="caption" color="secondaryText" isCentered>
        {t('wallet.disclaimer')}
      </Typography>
      <ShortcutGrid items={[...shortcuts, hasHrFeatures(org) ? slipShortcut : chartShortcut]} />
      <RowGroup>
        <ListRow
          icon="gift-outline"
          title={t('redPackets.claimable.title')}
          tag={
            packetCount > 0 && (
              <Tag tone="danger" label={t('redPackets.claimable.count', { count: packetCount })} />
            )
          }
          hasChevron
          onPress={() => navigation.navigate('ClaimablePackets')}
        />
        {collectionQuery.data?.map(({ id, memo, paidCount, payerCount }) => (
          <ListRow
            key={id}
            icon="people-outline"
            title={memo || t('wallet.collection.title')}
            value={t('wallet.collection.progress', { paidCount, payerCount })}
            hasChevron
            onPress={() => navigation.navigate('Collection', { collectionId: id })}
          />
        ))}
        {collectionQuery.fetchNextPage && (
          <Button
            variant="link"
            label={t('common.loadMore')}
            onPress={collectionQuery.fetchNextPage}
          />
        )}
      </RowGroup>
    </>
  );
}
