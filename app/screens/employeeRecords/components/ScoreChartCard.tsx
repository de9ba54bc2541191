import type { ReactElement } from 'react';
import { Card } from '@/src/components/Card';
import { BarChart } from '@/src/components/charts/BarChart';
import { Typography } from '@/src/components/Typography';
import { MAX_SCORE } from '@/src/features/employeeRecords/performance';
import { useTranslation } from '@/src/i18n';
import type { PerformanceRecord } from '@/src/services/api/generated';

const MAX_BAR_COUNT = 8;

/** `records` are one person's, newest first. */
export function ScoreChartCard({ records }: { records: PerformanceRecord[] }): ReactElement {
  const { t } = useTranslation();
  const bars = records
    .slice(0, MAX_BAR_COUNT)
    .reverse()
    .map(({ id, period, score }) => ({ id, label: period, value: score }));

  return (
    <Card>
      <Typography role="heading" weight="semibold">
        {t('records.performance.chart')}
      </Typography>
      <BarChart bars={bars} maxValue={MAX_SCORE} />
    </Card>
  );
}
