import type { ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Card, SectionTitle } from '@/src/components/Card';
import { DetailRow } from '@/src/components/DetailRow';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { QueryView } from '@/src/components/states/QueryView';
import { Tag } from '@/src/components/Tag';
import { Typography } from '@/src/components/Typography';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useMoneyFormats } from '@/src/features/wallet/useMoneyFormats';
import { useTranslation } from '@/src/i18n';
import { useGetOwnSalarySlipQuery, type SalaryItem } from '@/src/services/api/generated';
import { PaySummary } from './components/PaySummary';

function ItemSection({
  title,
  items,
}: {
  title: string;
  items: SalaryItem[];
}): ReactElement | null {
  const { formatAmount } = useMoneyFormats();
  if (items.length === 0) return null;

  return (
    <>
      <SectionTitle title={title} />
      <Card>
        {items.map(({ label, amountCents }, index) => (
          <DetailRow key={index} label={label} value={formatAmount(amountCents)} />
        ))}
      </Card>
    </>
  );
}

export function OwnSalarySlipScreen({
  route,
}: RootStackScreenProps<'OwnSalarySlip'>): ReactElement {
  const { t, formatMonth, formatDateTime } = useTranslation();
  const query = useGetOwnSalarySlipQuery({ orgId: useCurrentOrg().id, month: route.params.month });

  return (
    <Screen title={t('payroll.slip')} subtitle={query.data && formatMonth(query.data.month)}>
      <QueryView query={query}>
        {({ publishedAt, correctedAt, ...slip }) => (
          <ScrollContent onRefresh={query.refetch}>
            <PaySummary
              amounts={slip}
              tag={correctedAt && <Tag tone="info" label={t('payroll.corrected')} />}
            />
            <ItemSection title={t('payroll.own.earnings')} items={slip.grossItems} />
            <ItemSection title={t('payroll.deductions')} items={slip.deductionItems} />
            <Card>
              {publishedAt && (
                <DetailRow label={t('payroll.published')} value={formatDateTime(publishedAt)} />
              )}
              {correctedAt && (
                <DetailRow label={t('payroll.corrected')} value={formatDateTime(correctedAt)} />
              )}
            </Card>
            <Typography variant="caption" color="secondaryText" isCentered>
              {t('payroll.own.privacy')}
            </Typography>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
