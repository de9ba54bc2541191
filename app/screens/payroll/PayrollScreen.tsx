import { useState, type ReactElement } from 'react';
import { ConnectionNotice } from '@/app/components/ConnectionNotice';
import { useExport } from '@/app/hooks/useExport';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { MonthStepper } from '@/src/components/MonthStepper';
import { Screen } from '@/src/components/screen/Screen';
import { SearchField } from '@/src/components/SearchField';
import { EmptyState } from '@/src/components/states/EmptyState';
import { NoResults } from '@/src/components/states/NoResults';
import { QueryList } from '@/src/components/states/QueryList';
import { Tag } from '@/src/components/Tag';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { payrollApi } from '@/src/features/payroll/payrollApi';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useSearchText } from '@/src/hooks/useSearchText';
import { useTranslation } from '@/src/i18n';
import type { PayrollMonth } from '@/src/services/api/generated';
import { getCurrentMonth } from '@/src/utils/months';
import { CopyButton, PublishButton } from './components/MonthButtons';
import { PaySummary } from './components/PaySummary';
import { SlipRow } from './components/SlipRow';

function renderFooter({
  month,
  slipCount,
  draftCount,
  previousMonth,
}: PayrollMonth): ReactElement | null {
  if (draftCount > 0) return <PublishButton month={month} draftCount={draftCount} />;
  if (slipCount > 0 || !previousMonth) return null;
  return <CopyButton month={month} previousMonth={previousMonth} />;
}

export function PayrollScreen({
  navigation,
  route,
}: RootStackScreenProps<'Payroll'>): ReactElement {
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const [month, setMonth] = useState(route.params.month ?? getCurrentMonth());
  const { searchText, searchFieldProps } = useSearchText();
  const { currentData: summary, refetch: refetchSummary } = payrollApi.useGetPayrollMonthQuery({
    orgId,
    month,
  });
  const slipQuery = usePagedQuery(payrollApi.endpoints.listPayrollSlips, {
    orgId,
    month,
    searchText,
  });
  const { createMenuButton, progressDialog } = useExport();
  const hasSlips = summary !== undefined && summary.slipCount > 0;

  const createAction = {
    label: t('payroll.newSlip'),
    onPress: () => navigation.navigate('SalarySlipForm', { month }),
  };
  const statusTag = summary?.draftCount ? (
    <Tag tone="warning" label={t('payroll.draftCount', { count: summary.draftCount })} />
  ) : (
    <Tag tone="success" label={t('payroll.published')} />
  );
  const emptyState =
    hasSlips && searchText ? (
      <NoResults searchText={searchText} />
    ) : (
      <EmptyState
        icon="receipt"
        title={t('payroll.empty.title')}
        hint={t('payroll.empty.hint')}
        action={createAction}
      />
    );

  return (
    <Screen
      title={t('payroll.title')}
      headerContent={<MonthStepper month={month} onChange={setMonth} />}
      actions={[
        createMenuButton({ kind: 'payroll', month }, { kind: 'salarySlips', month }),
        { ...createAction, icon: 'add' },
      ]}
      footer={summary && renderFooter(summary)}
    >
      <QueryList
        query={{
          ...slipQuery,
          refetch: () => Promise.all([slipQuery.refetch(), refetchSummary()]),
        }}
        header={
          <>
            <ConnectionNotice />
            {hasSlips && <PaySummary amounts={summary} tag={statusTag} />}
            {hasSlips && (
              <SearchField {...searchFieldProps} placeholder={t('members.searchByName')} />
            )}
          </>
        }
        renderItem={({ item }) => <SlipRow slip={item} />}
        emptyState={emptyState}
      />
      {progressDialog}
    </Screen>
  );
}
