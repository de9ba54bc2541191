import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { PickerBox } from '@/src/components/form/PickerBox';
import { Sheet } from '@/src/components/overlays/Sheet';
import { describeEventTime } from '@/src/features/events/eventText';
import type { EventValues } from '@/src/features/events/eventValues';
import { useRooms } from '@/src/features/rooms/useRooms';
import { useTranslation } from '@/src/i18n';
import { RoomPicker } from './RoomPicker';

/** Absent in an org without rooms. */
export function RoomField({ editedEventId }: { editedEventId?: string }): ReactElement | null {
  const localization = useTranslation();
  const { t } = localization;
  const { values, setValues } = useFormikContext<EventValues>();
  const { data: rooms } = useRooms();
  const [isOpen, setIsOpen] = useState(false);
  const capacity = rooms?.find(({ id }) => id === values.room?.id)?.capacity ?? Infinity;
  const personCount = values.attendees.length + 1;
  if (rooms?.length === 0 && !values.room) return null;

  return (
    <>
      <PickerBox
        icon="easel-outline"
        label={t('rooms.room')}
        text={values.room?.name}
        placeholder={t('rooms.none')}
        hint={personCount > capacity ? t('rooms.tooSmall', { capacity, personCount }) : undefined}
        onPress={() => setIsOpen(true)}
        onClear={() => setValues({ ...values, room: null })}
      />
      <Sheet
        isTall
        isVisible={isOpen}
        title={describeEventTime(localization, values)}
        onClose={() => setIsOpen(false)}
      >
        <RoomPicker
          values={values}
          editedEventId={editedEventId}
          onChange={(nextValues) => {
            setIsOpen(false);
            void setValues(nextValues);
          }}
        />
      </Sheet>
    </>
  );
}
