import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailRow } from '@/src/components/DetailRow';
import { Column, Row } from '@/src/components/Layout';
import { Typography } from '@/src/components/Typography';
import { useMoneyFormats } from '@/src/features/wallet/useMoneyFormats';
import { useTranslation } from '@/src/i18n';
import type { LedgerDirection, MonthlyTotal } from '@/src/services/api/generated';
import { DIRECTION_COLORS } from './CashFlowChart';

/** A month's totals, which are also the chart's legend. */
export function MonthFigures({ total }: { total: MonthlyTotal }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useMoneyFormats();

  function renderFigure(amountCents: number, direction: LedgerDirection): ReactElement {
    return (
      <Column accessible style={styles.figure}>
        <Row>
          <View style={[styles.swatch, { backgroundColor: DIRECTION_COLORS[direction] }]} />
          <Typography variant="secondary" color="secondaryText">
            {t(`wallet.directions.${direction}`)}
          </Typography>
        </Row>
        <Typography variant="title" isTabular>
          {formatAmount(amountCents)}
        </Typography>
      </Column>
    );
  }

  return (
    <>
      <Row canWrap>
        {renderFigure(total.inflowCents, 'in')}
        {renderFigure(total.outflowCents, 'out')}
      </Row>
      {total.salaryCents !== 0 && (
        <DetailRow label={t('wallet.cashFlow.salary')} value={formatAmount(total.salaryCents)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '45%' },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
