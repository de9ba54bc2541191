import { useCalendars } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { Card } from '@/src/components/Card';
import { MonthStepper } from '@/src/components/MonthStepper';
import { Screen } from '@/src/components/screen/Screen';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { QueryView } from '@/src/components/states/QueryView';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { getChartEndMonth } from '@/src/features/wallet/ledgerRules';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTranslation } from '@/src/i18n';
import { api, useGetMonthlyTotalsQuery } from '@/src/services/api/generated';
import { getCurrentMonth } from '@/src/utils/months';
import { CashFlowChart } from './components/CashFlowChart';
import { LedgerRow } from './components/LedgerRow';
import { MonthFigures } from './components/MonthFigures';

export function CashFlowScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const timeZone = useCalendars()[0].timeZone ?? undefined;
  const [month, setMonth] = useState(getCurrentMonth);
  const lastMonth = getChartEndMonth(month, getCurrentMonth());
  const totalsQuery = useGetMonthlyTotalsQuery({ orgId, lastMonth, timeZone });
  const entryQuery = usePagedQuery(api.endpoints.listLedgerEntries, {
    orgId,
    month,
    timeZone,
    state: 'confirmed',
  });
  const selectedTotal = totalsQuery.currentData?.months.find((total) => total.month === month);

  return (
    <Screen
      title={t('wallet.cashFlow.title')}
      headerContent={<MonthStepper month={month} onChange={setMonth} />}
    >
      <QueryView query={{ ...totalsQuery, data: totalsQuery.currentData }}>
        {({ months }) => (
          <QueryList
            query={{
              ...entryQuery,
              refetch: () => Promise.all([entryQuery.refetch(), totalsQuery.refetch()]),
            }}
            header={
              <Card>
                {selectedTotal && <MonthFigures total={selectedTotal} />}
                <CashFlowChart totals={months} selectedMonth={month} onSelect={setMonth} />
              </Card>
            }
            renderItem={({ item }) => <LedgerRow entry={item} />}
            emptyState={
              <EmptyState
                icon="stats-chart"
                title={t('wallet.cashFlow.emptyTitle')}
                hint={t('wallet.cashFlow.emptyHint')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
