import type { ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { ListRow } from '@/src/components/ListRow';
import { usePerformanceRecords } from '@/src/features/employeeRecords/performance';
import { useTrainingRecords } from '@/src/features/employeeRecords/training';
import { useHoursFormat } from '@/src/features/employeeRecords/useHoursFormat';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';

export function TrainingRow(): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const formatHours = useHoursFormat();
  const { totalHours } = useTrainingRecords(useCurrentUser().id);
  return (
    <ListRow
      icon="school-outline"
      title={t('records.training.title')}
      value={totalHours ? formatHours(totalHours) : undefined}
      hasChevron
      onPress={() => navigation.navigate('OwnTraining')}
    />
  );
}

export function PerformanceRow(): ReactElement {
  const navigation = useRootNavigation();
  const { t, formatNumber } = useTranslation();
  const latestRecord = usePerformanceRecords(useCurrentUser().id).data?.[0];
  return (
    <ListRow
      icon="trending-up"
      title={t('records.performance.title')}
      value={
        latestRecord &&
        t('records.performance.latest', {
          score: formatNumber(latestRecord.score),
          period: latestRecord.period,
        })
      }
      hasChevron
      onPress={() => navigation.navigate('OwnPerformance')}
    />
  );
}
