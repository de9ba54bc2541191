import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '@/src/components/Card';
import { IconTile } from '@/src/components/IconTile';
import { ListRow } from '@/src/components/ListRow';
import type { OverlayProps } from '@/src/components/overlays/Overlay';
import { Sheet } from '@/src/components/overlays/Sheet';
import { Notice } from '@/src/components/states/Notice';
import { SPACING } from '@/src/constants/theme';
import { describeEventTime } from '@/src/features/events/eventText';
import { moveEventTime, type EventTime } from '@/src/features/events/eventTime';
import type { EventValues } from '@/src/features/events/eventValues';
import { describeRoomConflict, type RoomConflict } from '@/src/features/rooms/roomConflict';
import { useRooms } from '@/src/features/rooms/useRooms';
import { useTranslation } from '@/src/i18n';

interface RoomConflictSheetProps extends OverlayProps {
  conflict: RoomConflict;
  refusedTime: EventTime;
  onChoose: (changes: Partial<EventValues>) => void;
}

/** Names the conflicting booking and offers the next free slot and the other free rooms. */
export function RoomConflictSheet({
  conflict,
  refusedTime,
  onChoose,
  ...overlayProps
}: RoomConflictSheetProps): ReactElement {
  const localization = useTranslation();
  const { t } = localization;
  const { data: rooms = [] } = useRooms();
  const nextTime = conflict.nextStart ? moveEventTime(refusedTime, conflict.nextStart) : undefined;
  const freeRooms = conflict.freeRoomIds.flatMap((roomId) =>
    rooms.filter(({ id }) => id === roomId),
  );

  function chooseAlternative(changes: Partial<EventValues>): void {
    overlayProps.onClose();
    onChoose(changes);
  }

  return (
    <Sheet {...overlayProps} title={t('rooms.conflict.title')}>
      <View style={styles.message}>
        <Notice tone="danger" text={describeRoomConflict(localization, conflict)} />
      </View>
      <RowGroup>
        {nextTime && (
          <ListRow
            hasChevron
            leading={<IconTile icon="time" color="blue" size={40} />}
            title={describeEventTime(localization, nextTime)}
            subtitle={t('rooms.conflict.nextSlot', { name: conflict.roomName })}
            onPress={() => chooseAlternative(nextTime)}
          />
        )}
        {freeRooms.map(({ id, name, capacity }) => (
          <ListRow
            key={id}
            hasChevron
            leading={<IconTile icon="easel" color="indigo" size={40} />}
            title={name}
            subtitle={`${t('rooms.conflict.freeRoom')} · ${t('rooms.seatCount', { count: capacity })}`}
            onPress={() => chooseAlternative({ room: { id, name } })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
