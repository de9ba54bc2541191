import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SyncTag } from '@/app/components/SyncTag';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { DetailRow } from '@/src/components/DetailRow';
import { IconTile } from '@/src/components/IconTile';
import { Row } from '@/src/components/Layout';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Notice } from '@/src/components/states/Notice';
import { Typography } from '@/src/components/Typography';
import { acceptCheckIn } from '@/src/features/attendance/checkInWrites';
import { useAttendanceText } from '@/src/features/attendance/useAttendanceText';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import { useTranslation } from '@/src/i18n';
import type { AttendanceFlag, CheckIn, CheckInKind } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';
import { FLAG_TONES, FlagTag } from './FlagTag';

interface CheckInFrameProps {
  kind: CheckInKind;
  title: string;
  flag: AttendanceFlag;
  children?: ReactNode;
}

function CheckInFrame({ kind, title, flag, children }: CheckInFrameProps): ReactElement {
  return (
    <Card>
      <Row canWrap gap="md">
        <IconTile icon={`log-${kind}-outline`} tone={FLAG_TONES[flag]} size={40} />
        <Typography variant="header" style={styles.title}>
          {title}
        </Typography>

        <FlagTag flag={flag} />
      </Row>
      {children}
    </Card>
  );
}

export function MissingCheckInCard({ kind }: { kind: CheckInKind }): ReactElement {
  const { t } = useTranslation();
  return <CheckInFrame kind={kind} title={t(`attendance.${kind}.missing`)} flag="missing" />;
}

export function CheckInCard({
  checkIn,
  memberName,
}: {
  checkIn: PendingRecord<CheckIn>;
  memberName: string;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { t, formatDateTime } = useTranslation();
  const { runAction } = useFeedback();
  const { formatTimeWithSeconds, formatDistance, describeDelay } = useAttendanceText();
  const { kind, distanceM, accuracyM, outboxEntry } = checkIn;

  const details = [
    ['attendance.day.timing', describeDelay(checkIn)],
    ['attendance.day.source', checkIn.requestId && t('attendance.day.correction')],
    [
      'attendance.day.distance',
      distanceM !== null &&
        t('attendance.day.distanceAndRadius', {
          distance: formatDistance(distanceM),
          radius: formatDistance(checkIn.radiusM),
        }),
    ],
    ['attendance.day.accuracy', accuracyM !== null && `±${formatDistance(accuracyM)}`],
    ['attendance.day.location', checkIn.isMocked && t('attendance.day.mocked')],
    [checkIn.field ? 'attendance.checkIn.field' : 'attendance.note', checkIn.note],
    [
      'attendance.day.received',
      checkIn.isOffline && !outboxEntry && formatDateTime(checkIn.receivedAt),
    ],
    ['attendance.day.acceptedBy', checkIn.acceptedBy?.displayName],
  ] as const;

  return (
    <CheckInFrame
      kind={kind}
      title={t(`attendance.${kind}.at`, { time: formatTimeWithSeconds(checkIn.localTime) })}
      flag={checkIn.result}
    >
      {details.map(([labelKey, value]) =>
        value ? <DetailRow key={labelKey} label={t(labelKey)} value={value} /> : null,
      )}
      {outboxEntry && (
        <Row>
          <SyncTag entry={outboxEntry} />
        </Row>
      )}
      {checkIn.isUnverified && !checkIn.isSuperseded && (
        <Notice tone="warning" icon="help-circle-outline" text={t('attendance.day.unverified')} />
      )}
      {checkIn.canAccept && (
        <Button
          variant="tinted"
          icon="checkmark"
          label={t('attendance.day.accept')}
          onPress={() =>
            runAction(
              () => dispatch(acceptCheckIn(checkIn, memberName)),
              t('attendance.day.accepted'),
            )
          }
        />
      )}
    </CheckInFrame>
  );
}

const styles = StyleSheet.create({ title: { flexGrow: 1, flexShrink: 1 } });
