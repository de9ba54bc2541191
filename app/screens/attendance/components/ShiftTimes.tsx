import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SyncTag } from '@/app/components/SyncTag';
import { Card } from '@/src/components/Card';
import { Row } from '@/src/components/Layout';
import { Typography } from '@/src/components/Typography';
import { SPACING } from '@/src/constants/theme';
import { CHECK_IN_KINDS } from '@/src/features/attendance/checkInRules';
import { useAttendanceText } from '@/src/features/attendance/useAttendanceText';
import type { CurrentShift } from '@/src/features/attendance/useCurrentShift';
import { useTranslation } from '@/src/i18n';
import { FlagTag } from './FlagTag';

export function ShiftTimes({ shift }: { shift: CurrentShift }): ReactElement {
  const { t } = useTranslation();
  const { formatLocalTime } = useAttendanceText();

  return (
    <Row gap="md" style={styles.cards}>
      {CHECK_IN_KINDS.map((kind) => {
        const checkIn = shift.checkIns[kind];
        return (
          <Card key={kind} style={styles.card}>
            <Typography variant="caption" color="secondaryText">
              {t(`attendance.${kind}.due`, {
                time: formatLocalTime(shift.dueTimes[kind].localTime),
              })}
            </Typography>
            <Row canWrap gap="xs" style={styles.result}>
              <Typography variant="title" color={checkIn ? 'text' : 'secondaryText'}>
                {checkIn ? formatLocalTime(checkIn.localTime) : t('attendance.notYet')}
              </Typography>
              {checkIn && !checkIn.outboxEntry && <FlagTag flag={checkIn.result} />}
              {checkIn?.isUnverified && !checkIn.outboxEntry && <FlagTag flag="unverified" />}
              <SyncTag entry={checkIn?.outboxEntry} />
            </Row>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch' },
  card: { flex: 1, gap: SPACING.xs },
  result: { justifyContent: 'space-between' },
});
