import type { ReactElement } from 'react';
import { ProportionBar } from '@/src/components/charts/ProportionBar';
import { Notice } from '@/src/components/states/Notice';
import { Skeleton, SkeletonBlock } from '@/src/components/states/Skeleton';
import { RADII } from '@/src/constants/theme';
import type { QueryState } from '@/src/hooks/usePagedQuery';
import { useTranslation } from '@/src/i18n';
import type { AttendanceCounts } from '@/src/services/api/generated';

const CHART_HEIGHT = 64;

export function CountsChart({
  data: counts,
  error,
  refetch,
}: QueryState<AttendanceCounts>): ReactElement {
  const { t, describeError } = useTranslation();
  if (counts) {
    return (
      <ProportionBar
        segments={[
          { label: t('attendance.flags.normal'), value: counts.normal, color: 'green' },
          { label: t('attendance.flags.late'), value: counts.late, color: 'orange' },
          { label: t('attendance.report.sections.field'), value: counts.field, color: 'blue' },
          { label: t('attendance.flags.missing'), value: counts.missing, color: 'red' },
        ]}
      />
    );
  }
  if (error) {
    return (
      <Notice
        tone="neutral"
        text={describeError(error)}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock height={CHART_HEIGHT} radius={RADII.control} />
    </Skeleton>
  );
}
