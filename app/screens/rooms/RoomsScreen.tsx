import type { ReactElement } from 'react';
import { SyncTag } from '@/app/components/SyncTag';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FloatingButton } from '@/src/components/FloatingButton';
import { IconTile } from '@/src/components/IconTile';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/screen/Screen';
import { QueryList } from '@/src/components/states/QueryList';
import { usePendingList } from '@/src/features/outbox/usePendingChanges';
import { useRooms } from '@/src/features/rooms/useRooms';
import { useTranslation } from '@/src/i18n';
import type { Room } from '@/src/services/api/generated';
import { NoRooms } from './components/NoRooms';

function sortByName(rooms: Room[]): Room[] {
  return rooms.sort((first, second) => first.name.localeCompare(second.name));
}

export function RoomsScreen({ navigation }: RootStackScreenProps<'Rooms'>): ReactElement {
  const { t } = useTranslation();
  const query = usePendingList('rooms', useRooms(), sortByName);

  return (
    <Screen title={t('rooms.title')}>
      <QueryList
        query={query}
        renderItem={({ item: room }) => (
          <ListRow
            hasChevron
            leading={<IconTile icon="easel" color="indigo" />}
            title={room.name}
            subtitle={t('rooms.seatCount', { count: room.capacity })}
            tag={<SyncTag entry={room.outboxEntry} />}
            onPress={() => navigation.navigate('RoomForm', { room })}
          />
        )}
        emptyState={<NoRooms />}
      />
      <FloatingButton
        label={t('rooms.add')}
        onPress={() => navigation.navigate('RoomForm', {})}
        listQuery={query}
      />
    </Screen>
  );
}
