import type { ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { FeedSkeleton } from '@/src/components/states/FeedSkeleton';
import { QueryList } from '@/src/components/states/QueryList';
import { buildDefaultRange } from '@/src/features/events/eventTime';
import { fitRangeToSlot } from '@/src/features/rooms/freeSlots';
import { useRoomAvailability } from '@/src/features/rooms/useRooms';
import { NoRooms } from '../../rooms/components/NoRooms';
import { RoomAvailabilityCard } from '../../rooms/components/RoomAvailabilityCard';

export function RoomsView({ date }: { date: string }): ReactElement {
  const navigation = useRootNavigation();
  return (
    <QueryList
      layout="cards"
      query={useRoomAvailability(date)}
      skeleton={<FeedSkeleton />}
      emptyState={<NoRooms />}
      renderItem={({ item: room }) => (
        <RoomAvailabilityCard
          room={room}
          date={date}
          onSelectSlot={(slot) =>
            navigation.navigate('EventForm', {
              range: fitRangeToSlot(buildDefaultRange(slot.startAt), slot),
              room: { id: room.id, name: room.name },
            })
          }
        />
      )}
    />
  );
}
