import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { IconTile } from '@/src/components/IconTile';
import { Column, Row, StackingRow } from '@/src/components/Layout';
import { Tag } from '@/src/components/Tag';
import { Typography } from '@/src/components/Typography';
import { isDayLong } from '@/src/features/events/calendarLayout';
import { describeEventTime, formatTimeRange } from '@/src/features/events/eventText';
import { getDateRange, type TimeRange } from '@/src/features/events/eventTime';
import type { BusyTime, RoomAvailability } from '@/src/features/rooms/useRooms';
import { useTranslation } from '@/src/i18n';
import { OccupancyBar } from './OccupancyBar';

function BusyTimeRow({ busyTime }: { busyTime: BusyTime }): ReactElement {
  const localization = useTranslation();
  const { t } = localization;
  const describeTime = isDayLong(busyTime) ? describeEventTime : formatTimeRange;

  return (
    <Row canWrap>
      <Typography variant="secondary" weight="medium" isTabular>
        {describeTime(localization, busyTime)}
      </Typography>
      <Typography variant="secondary" color="secondaryText" numberOfLines={1} style={styles.title}>
        {busyTime.event?.title ?? t('rooms.booked')}
      </Typography>
      {busyTime.event?.isUnconfirmed && <Tag tone="warning" label={t('rooms.unconfirmed')} />}
    </Row>
  );
}

interface RoomAvailabilityCardProps {
  room: RoomAvailability;
  date: string;
  /** A control beside the room's name. */
  action?: ReactNode;
  onSelectSlot: (slot: TimeRange) => void;
}

export function RoomAvailabilityCard({
  room,
  date,
  action,
  onSelectSlot,
}: RoomAvailabilityCardProps): ReactElement {
  const localization = useTranslation();
  const { t, formatTime } = localization;

  function describeSlot(slot: TimeRange): string {
    const isOpenEnded = slot.endAt === getDateRange(date).endAt;
    return isOpenEnded
      ? t('rooms.freeFrom', { time: formatTime(slot.startAt) })
      : formatTimeRange(localization, slot);
  }

  return (
    <Card>
      <StackingRow>
        <Row gap="md" style={styles.heading}>
          <IconTile icon="easel" color="indigo" size={40} />
          <Column isFlexible>
            <Typography role="heading" weight="semibold" numberOfLines={1}>
              {room.name}
            </Typography>
            <Typography variant="secondary" color="secondaryText">
              {t('rooms.seatCount', { count: room.capacity })}
            </Typography>
          </Column>
        </Row>
        {action && <Row>{action}</Row>}
      </StackingRow>
      <OccupancyBar date={date} busyTimes={room.busyTimes} />
      {room.busyTimes.length > 0 && (
        <Column gap="xs">
          {room.busyTimes.map((busyTime, index) => (
            <BusyTimeRow key={index} busyTime={busyTime} />
          ))}
        </Column>
      )}
      <Row canWrap>
        <Typography variant="secondary" color="secondaryText">
          {t(room.freeSlots.length > 0 ? 'rooms.free' : 'rooms.noFreeSlots')}
        </Typography>
        {room.freeSlots.map((slot) => (
          <Button
            key={slot.startAt}
            isCompact
            variant="tinted"
            label={describeSlot(slot)}
            onPress={() => onSelectSlot(slot)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, flexShrink: 1 },
  title: { flexShrink: 1 },
});
