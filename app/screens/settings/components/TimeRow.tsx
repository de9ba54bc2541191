import { useState, type ReactElement } from 'react';
import { parsePickerValue, serializePickerValue } from '@/src/components/form/DateField';
import { ListRow, type ListRowProps } from '@/src/components/ListRow';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';

interface TimeRowProps extends Pick<ListRowProps, 'title' | 'icon'> {
  /** `HH:mm` */
  time: string;
  onChange: (time: string) => void;
}

export function TimeRow({ time, onChange, ...rowProps }: TimeRowProps): ReactElement {
  const { DatePicker } = useServices().device;
  const { formatTime } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const date = parsePickerValue(time, 'time');

  function confirmTime(pickedDate: Date): void {
    setIsOpen(false);
    onChange(serializePickerValue(pickedDate, 'time'));
  }

  return (
    <>
      <ListRow {...rowProps} value={formatTime(date)} hasChevron onPress={() => setIsOpen(true)} />
      <DatePicker
        isVisible={isOpen}
        mode="time"
        value={date}
        onConfirm={confirmTime}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
