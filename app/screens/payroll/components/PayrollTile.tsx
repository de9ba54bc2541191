import type { ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { ManagementTile } from '@/src/components/ManagementTile';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { payrollApi } from '@/src/features/payroll/payrollApi';
import { useTranslation } from '@/src/i18n';

export function PayrollTile(): ReactElement {
  const navigation = useRootNavigation();
  const { t, formatWithOptions } = useTranslation();
  const org = useCurrentOrg();
  const { currentData } = payrollApi.useGetPayrollQuery({ orgId: org.id });
  const latestMonth = currentData?.latestMonth;

  function describeStatus(): string {
    if (!latestMonth) return t('payroll.own.title');
    const month = formatWithOptions(latestMonth.month, { month: 'long' });
    return t(latestMonth.draftCount > 0 ? 'payroll.tile.draft' : 'payroll.tile.published', {
      month,
    });
  }

  return (
    <ManagementTile
      title={t('payroll.title')}
      caption={describeStatus()}
      icon="cash"
      color="steel"
      onPress={() => navigation.navigate('Payroll', { month: latestMonth?.month })}
    />
  );
}
