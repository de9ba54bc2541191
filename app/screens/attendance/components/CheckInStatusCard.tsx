import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Button } from '@/src/components/Button';
import { RowGroup } from '@/src/components/Card';
import { IconTile } from '@/src/components/IconTile';
import { Column } from '@/src/components/Layout';
import { ListRow, RowFrame } from '@/src/components/ListRow';
import { Typography } from '@/src/components/Typography';
import { SPACING } from '@/src/constants/theme';
import { useAttendanceText } from '@/src/features/attendance/useAttendanceText';
import { useCurrentShift, type CurrentShift } from '@/src/features/attendance/useCurrentShift';
import { useHasLargeText } from '@/src/hooks/useHasLargeText';
import { useTranslation } from '@/src/i18n';
import { FLAG_TONES } from './FlagTag';

const REFRESH_INTERVAL_MS = 10_000;

function ShiftRow({ shift, onPress }: { shift: CurrentShift; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatLocalTime, describeDayType } = useAttendanceText();
  const hasLargeText = useHasLargeText();
  const { checkIns, nextKind } = shift;
  const latest = checkIns.out ?? checkIns.in;

  function describeState(): string {
    if (latest?.outboxEntry) {
      return t(latest.outboxEntry.status === 'failed' ? 'outbox.notSent' : 'outbox.waiting');
    }
    if (latest && (latest.kind === 'out' || latest.result !== 'normal')) {
      return t(`attendance.flags.${latest.result}`);
    }
    if (!latest && (!shift.isWorkday || shift.leavePortion === 'full')) {
      return describeDayType(shift);
    }
    return t(`attendance.${nextKind}.schedule`, {
      time: formatLocalTime(shift.dueTimes[nextKind].localTime),
    });
  }

  const button = (
    <Button
      isCompact
      variant="tinted"
      label={t(checkIns.out ? 'common.view' : `attendance.${nextKind}.action`)}
      onPress={onPress}
    />
  );
  return (
    <>
      <RowFrame
        leading={<IconTile icon="location" tone={latest ? FLAG_TONES[latest.result] : 'info'} />}
        action={!hasLargeText && button}
        onPress={onPress}
      >
        <Column isFlexible>
          <Typography weight="semibold">
            {latest
              ? t(`attendance.${latest.kind}.done`, { time: formatLocalTime(latest.localTime) })
              : t('attendance.noCheckInYet')}
          </Typography>
          <Typography variant="secondary" color="secondaryText">
            {describeState()}
          </Typography>
        </Column>
      </RowFrame>
      {hasLargeText && <Column style={styles.stackedButton}>{button}</Column>}
    </>
  );
}

export function CheckInStatusCard(): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const { data: shift } = useCurrentShift(REFRESH_INTERVAL_MS);

  function openCheckIn(): void {
    navigation.navigate('CheckIn');
  }

  return (
    <RowGroup>
      {shift ? (
        <ShiftRow shift={shift} onPress={openCheckIn} />
      ) : (
        <ListRow
          leading={<IconTile icon="location" />}
          title={t('attendance.checkIn.title')}
          subtitle={shift === null ? t('attendance.noRule.title') : undefined}
          hasChevron
          onPress={openCheckIn}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ stackedButton: { padding: SPACING.lg, paddingTop: 0 } });
