import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import type { DatePickerProps } from '@/src/services/device/types';
import type { FieldProps } from './FieldFrame';
import { PickerBox } from './PickerBox';
import { useFormField } from './useFormField';

type Mode = DatePickerProps['mode'];

export function parsePickerValue(value: string, mode: Mode): Date {
  return dayjs(mode === 'time' ? `${dayjs().format('YYYY-MM-DD')}T${value}` : value).toDate();
}

export function serializePickerValue(date: Date, mode: Mode): string {
  if (mode === 'datetime') return dayjs(date).startOf('minute').toISOString();
  return dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}

interface DateFieldProps extends FieldProps {
  /** The value is null or, by mode, `YYYY-MM-DD`, `HH:mm` or an ISO timestamp. */
  mode: Mode;
  placeholder?: string;
  isOptional?: boolean;
  /** Replaces storing the picked value, for a field that changes others with it. */
  onPick?: (value: string) => void;
}

export function DateField({
  name,
  mode,
  isOptional,
  onPick,
  ...boxProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useServices().device;
  const { formatTime, formatDate, formatDateTime } = useTranslation();
  const { value, error, setValue } = useFormField<string | null>(name);
  const [isOpen, setIsOpen] = useState(false);
  const date = value ? parsePickerValue(value, mode) : undefined;
  const formatValue = { date: formatDate, time: formatTime, datetime: formatDateTime }[mode];

  return (
    <>
      <PickerBox
        {...boxProps}
        icon={mode === 'time' ? 'time-outline' : 'calendar-outline'}
        text={date && formatValue(date)}
        error={error}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => setValue(null) : undefined}
      />
      <DatePicker
        isVisible={isOpen}
        mode={mode}
        value={
          date ??
          dayjs()
            .startOf('hour')
            .add(mode === 'datetime' ? 1 : 0, 'hour')
            .toDate()
        }
        onCancel={() => setIsOpen(false)}
        onConfirm={(pickedDate) => {
          setIsOpen(false);
          (onPick ?? setValue)(serializePickerValue(pickedDate, mode));
        }}
      />
    </>
  );
}
