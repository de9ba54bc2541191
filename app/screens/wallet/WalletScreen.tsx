import { useState, type ReactElement } from 'react';
import { ConnectionNotice } from '@/app/components/ConnectionNotice';
import { useExport } from '@/app/hooks/useExport';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Screen } from '@/src/components/screen/Screen';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { refreshTags } from '@/src/features/connection/invalidation';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTranslation } from '@/src/i18n';
import { api } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';
import { BalanceHeading } from './components/BalanceHeading';
import { LedgerFilters, type LedgerFilter } from './components/LedgerFilters';
import { LedgerRow } from './components/LedgerRow';
import { WaitingTransfers } from './components/WaitingTransfers';
import { WalletActions } from './components/WalletActions';

export function WalletScreen({ navigation }: RootStackScreenProps<'Wallet'>): ReactElement {
  const dispatch = useAppDispatch();
  const { t, formatMonth } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const [filter, setFilter] = useState<LedgerFilter>({});
  const query = usePagedQuery(api.endpoints.listLedgerEntries, { orgId, ...filter });
  const { exportFile, progressDialog } = useExport();
  const isFiltered = Object.values(filter).some(Boolean);

  const emptyState = isFiltered ? (
    <EmptyState
      icon="funnel"
      title={t('common.noResults.title')}
      hint={t('wallet.filters.noMatch')}
      action={{ label: t('wallet.filters.clear'), icon: 'close', onPress: () => setFilter({}) }}
    />
  ) : (
    <EmptyState
      icon="wallet"
      title={t('wallet.empty.title')}
      hint={t('wallet.empty.hint')}
      action={{ label: t('wallet.empty.action'), onPress: () => navigation.navigate('Pay') }}
    />
  );

  return (
    <Screen
      title={t('wallet.title')}
      headerContent={<BalanceHeading />}
      actions={[
        {
          icon: 'share-outline',
          label: t('exports.action'),
          onPress: () => exportFile({ kind: 'ledger' }),
        },
        {
          icon: 'stats-chart-outline',
          label: t('wallet.cashFlow.title'),
          onPress: () => navigation.navigate('CashFlow'),
        },
      ]}
    >
      <QueryList
        query={{ ...query, refetch: () => dispatch(refreshTags(['wallet', 'red-packets'])) }}
        header={
          <>
            <ConnectionNotice />
            <WalletActions />
            <WaitingTransfers />
            {(isFiltered || Boolean(query.data?.length)) && (
              <LedgerFilters filter={filter} onChange={setFilter} />
            )}
          </>
        }
        getSectionTitle={(entry) => formatMonth(entry.at)}
        renderItem={({ item }) => <LedgerRow entry={item} />}
        emptyState={emptyState}
      />
      {progressDialog}
    </Screen>
  );
}
