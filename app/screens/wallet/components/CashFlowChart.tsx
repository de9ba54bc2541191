import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '@/src/components/Layout';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { CHART_COLORS, MAX_BAR_FONT_SCALE, RADII, SPACING } from '@/src/constants/theme';
import { useMoneyFormats } from '@/src/features/wallet/useMoneyFormats';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import type { LedgerDirection, MonthlyTotal } from '@/src/services/api/generated';

const MAX_BAR_HEIGHT = 112;
const MIN_BAR_HEIGHT = 2;

export const DIRECTION_COLORS: Record<LedgerDirection, string> = {
  in: CHART_COLORS.green,
  out: CHART_COLORS.blue,
};

interface CashFlowChartProps {
  totals: MonthlyTotal[];
  selectedMonth: string;
  onSelect: (month: string) => void;
}

/** One pair of bars per month, inflow first. Pressing a pair selects its month. */
export function CashFlowChart({
  totals,
  selectedMonth,
  onSelect,
}: CashFlowChartProps): ReactElement {
  const styles = useStyles();
  const { t, formatMonth, formatWithOptions } = useTranslation();
  const { formatAmount } = useMoneyFormats();
  const maxCents = Math.max(
    1,
    ...totals.flatMap((total) => [total.inflowCents, total.outflowCents]),
  );

  function renderBar(amountCents: number, direction: LedgerDirection): ReactElement {
    const height = Math.max((amountCents / maxCents) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
    return <View style={[styles.bar, { height, backgroundColor: DIRECTION_COLORS[direction] }]} />;
  }

  return (
    <View role="tablist" style={styles.chart}>
      {totals.map(({ month, inflowCents, outflowCents }) => {
        const isSelected = month === selectedMonth;
        return (
          <Touchable
            key={month}
            role="tab"
            aria-selected={isSelected}
            aria-label={t('wallet.cashFlow.barLabel', {
              month: formatMonth(month),
              inflow: formatAmount(inflowCents),
              outflow: formatAmount(outflowCents),
            })}
            onPress={() => onSelect(month)}
            style={[styles.column, isSelected && styles.selected]}
          >
            <Row gap="xs" style={styles.bars}>
              {renderBar(inflowCents, 'in')}
              {renderBar(outflowCents, 'out')}
            </Row>
            <Typography
              variant="caption"
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? 'text' : 'secondaryText'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {formatWithOptions(month, { month: 'short' })}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  column: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  selected: { backgroundColor: colors.background },
  bars: { height: MAX_BAR_HEIGHT, alignItems: 'flex-end' },
  bar: { width: 14, borderTopStartRadius: 4, borderTopEndRadius: 4 },
}));
