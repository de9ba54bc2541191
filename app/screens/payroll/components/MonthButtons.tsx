import type { ReactElement } from 'react';
import { OnlineActionButton } from '@/app/components/OnlineActionButton';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { payrollApi } from '@/src/features/payroll/payrollApi';
import { useTranslation } from '@/src/i18n';

export function PublishButton({
  month,
  draftCount,
}: {
  month: string;
  draftCount: number;
}): ReactElement {
  const { t, formatMonth } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const [publishMonth] = payrollApi.usePublishPayrollMonthMutation();

  return (
    <OnlineActionButton
      label={t('payroll.publish.action', { count: draftCount })}
      confirmation={{
        icon: 'paper-plane',
        title: t('payroll.publish.title', { month: formatMonth(month) }),
        message: t('payroll.publish.message'),
      }}
      sendRequest={() => publishMonth({ orgId, month }).unwrap()}
      successText={t('payroll.published')}
    />
  );
}

export function CopyButton({
  month,
  previousMonth,
}: {
  month: string;
  previousMonth: string;
}): ReactElement {
  const { t, formatMonth } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const [copyMonth] = payrollApi.useCopyPayrollMonthMutation();

  return (
    <OnlineActionButton
      variant="tinted"
      icon="copy-outline"
      label={t('payroll.copy.action', { month: formatMonth(previousMonth) })}
      sendRequest={() => copyMonth({ orgId, month }).unwrap()}
      successText={t('payroll.copy.done')}
    />
  );
}
