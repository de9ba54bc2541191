import type { ReactElement } from 'react';
import { Button } from '@/src/components/Button';
import { ListRow } from '@/src/components/ListRow';
import { FeedSkeleton } from '@/src/components/states/FeedSkeleton';
import { Notice } from '@/src/components/states/Notice';
import { QueryList } from '@/src/components/states/QueryList';
import { Tag } from '@/src/components/Tag';
import {
  getLocalRange,
  getStartDate,
  isOverlapping,
  type TimeRange,
} from '@/src/features/events/eventTime';
import { setAllDay, type EventValues } from '@/src/features/events/eventValues';
import { fitRangeToSlot } from '@/src/features/rooms/freeSlots';
import { useRoomAvailability, useRooms } from '@/src/features/rooms/useRooms';
import { useTranslation } from '@/src/i18n';
import type { Room } from '@/src/services/api/generated';
import { RoomAvailabilityCard } from '../../rooms/components/RoomAvailabilityCard';

interface RoomPickerProps {
  values: EventValues;
  editedEventId: string | undefined;
  onChange: (values: EventValues) => void;
}

/** Chooses a room for the form's time, or a room together with one of its free slots. */
export function RoomPicker({ values, editedEventId, onChange }: RoomPickerProps): ReactElement {
  const { t } = useTranslation();
  const date = getStartDate(values);
  const roomQuery = useRooms();
  const availabilityQuery = useRoomAvailability(date, editedEventId);

  function chooseRoom({ id, name }: Room): void {
    onChange({ ...values, room: { id, name } });
  }

  function chooseSlot({ id, name }: Room, slot: TimeRange): void {
    const timedValues = values.allDay ? setAllDay(values, false) : values;
    onChange({ ...timedValues, ...fitRangeToSlot(timedValues, slot), room: { id, name } });
  }

  if (!availabilityQuery.data && availabilityQuery.error && roomQuery.data) {
    return (
      <QueryList
        query={roomQuery}
        header={
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            text={t('rooms.availabilityUnknown')}
          />
        }
        emptyState={null}
        renderItem={({ item: room }) => (
          <ListRow
            icon="easel-outline"
            title={room.name}
            value={t('rooms.seatCount', { count: room.capacity })}
            onPress={() => chooseRoom(room)}
          />
        )}
      />
    );
  }

  return (
    <QueryList
      layout="cards"
      query={availabilityQuery}
      skeleton={<FeedSkeleton />}
      emptyState={null}
      renderItem={({ item: room }) => (
        <RoomAvailabilityCard
          room={room}
          date={date}
          onSelectSlot={(slot) => chooseSlot(room, slot)}
          action={
            <>
              {room.busyTimes.some((busyTime) =>
                isOverlapping(busyTime, getLocalRange(values)),
              ) && <Tag tone="danger" label={t('rooms.busy')} />}
              <Button isCompact label={t('rooms.choose')} onPress={() => chooseRoom(room)} />
            </>
          }
        />
      )}
    />
  );
}
