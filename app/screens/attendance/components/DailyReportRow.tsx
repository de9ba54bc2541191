import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Avatar } from '@/src/components/Avatar';
import { Column } from '@/src/components/Layout';
import { ListRow, UNLIMITED_LINE_COUNT } from '@/src/components/ListRow';
import { useAttendanceText } from '@/src/features/attendance/useAttendanceText';
import { useHasLargeText } from '@/src/hooks/useHasLargeText';
import { useTranslation } from '@/src/i18n';
import type { CheckIn, DailyAttendanceRow } from '@/src/services/api/generated';
import { FlagTag } from './FlagTag';

export function DailyReportRow({ row }: { row: DailyAttendanceRow }): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const { formatLocalTime, formatDistance, describeDelay, describeDayType } = useAttendanceText();
  const hasLargeText = useHasLargeText();

  function describeCheckIn(checkIn: CheckIn): string {
    const { kind, localTime, result, distanceM, note } = checkIn;
    return [
      t(`attendance.${kind}.at`, { time: formatLocalTime(localTime) }),
      result === 'outside' && distanceM
        ? t('attendance.report.away', { distance: formatDistance(distanceM) })
        : describeDelay(checkIn),
      note,
    ]
      .filter(Boolean)
      .join(' · ');
  }

  const lines = [row.leavePortion && describeDayType(row), ...row.checkIns.map(describeCheckIn)];
  const absenceText = t(
    row.missingKinds.includes('out') ? 'attendance.in.missing' : 'attendance.noCheckInYet',
  );
  const flagTags = row.flags.map((flag) => <FlagTag key={flag} flag={flag} />);
  return (
    <ListRow
      leading={<Avatar person={row.user} />}
      title={row.user.displayName}
      subtitle={lines.filter(Boolean).join('\n') || absenceText}
      subtitleLineCount={hasLargeText ? UNLIMITED_LINE_COUNT : 4}
      tag={
        hasLargeText ? (
          flagTags
        ) : (
          <Column gap="xs" style={styles.tags}>
            {flagTags}
          </Column>
        )
      }
      onPress={() => navigation.navigate('AttendanceDay', { userId: row.id, date: row.date })}
    />
  );
}

const styles = StyleSheet.create({ tags: { alignItems: 'flex-end', maxWidth: '45%' } });
