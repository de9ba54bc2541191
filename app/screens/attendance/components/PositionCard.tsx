import type { ReactElement } from 'react';
import { RowGroup } from '@/src/components/Card';
import { ListRow } from '@/src/components/ListRow';
import { Tag } from '@/src/components/Tag';
import { calculateDistanceM } from '@/src/features/attendance/checkInRules';
import { useAttendanceText } from '@/src/features/attendance/useAttendanceText';
import type { PositionState } from '@/src/features/attendance/usePosition';
import { useTranslation } from '@/src/i18n';
import type { AttendanceRuleTerms } from '@/src/services/api/generated';
import { WorkplaceMap } from './WorkplaceMap';

export function PositionCard({
  rule,
  position,
  problem,
}: PositionState & { rule: AttendanceRuleTerms }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useAttendanceText();
  const distanceM = position && calculateDistanceM(rule, position);
  const subtitle = t('attendance.checkIn.radius', { distance: formatDistance(rule.radiusM) });

  return (
    <RowGroup>
      <WorkplaceMap center={rule} radiusM={rule.radiusM} position={position ?? null} />
      {distanceM === undefined ? (
        <ListRow
          title={t(problem ? 'attendance.checkIn.noPosition' : 'attendance.checkIn.locating')}
          subtitle={subtitle}
        />
      ) : (
        <ListRow
          title={t('attendance.checkIn.distance', { distance: formatDistance(distanceM) })}
          subtitle={subtitle}
          tag={
            distanceM > rule.radiusM ? (
              <Tag tone="danger" label={t('attendance.checkIn.outOfRange')} />
            ) : (
              <Tag tone="success" label={t('attendance.checkIn.inRange')} />
            )
          }
        />
      )}
    </RowGroup>
  );
}
