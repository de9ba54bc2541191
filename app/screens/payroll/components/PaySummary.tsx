import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/src/components/Card';
import { DetailRow } from '@/src/components/DetailRow';
import { Column, Row } from '@/src/components/Layout';
import { Typography } from '@/src/components/Typography';
import { useMoneyFormats } from '@/src/features/wallet/useMoneyFormats';
import { useTranslation } from '@/src/i18n';
import type { SalarySlip } from '@/src/services/api/generated';

interface PaySummaryProps {
  amounts: Pick<SalarySlip, 'grossCents' | 'deductionsCents' | 'netCents'>;
  tag?: ReactNode;
}

/** Net pay above gross pay and deductions, for one slip or a whole month. */
export function PaySummary({ amounts, tag }: PaySummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useMoneyFormats();

  return (
    <Card>
      <Column>
        <Row>
          <Column isFlexible>
            <Typography variant="secondary" weight="medium" color="secondaryText">
              {t('payroll.net')}
            </Typography>
          </Column>
          {tag}
        </Row>
        <Typography variant="display" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {formatAmount(amounts.netCents)}
        </Typography>
      </Column>
      <DetailRow label={t('payroll.gross')} value={formatAmount(amounts.grossCents)} />
      <DetailRow label={t('payroll.deductions')} value={formatAmount(amounts.deductionsCents)} />
    </Card>
  );
}
