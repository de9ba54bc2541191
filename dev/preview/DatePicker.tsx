import dayjs from 'dayjs';
import { useContext, useState, type ReactElement } from 'react';
import { Button } from '@/src/components/Button';
import { Column } from '@/src/components/Layout';
import { Sheet } from '@/src/components/overlays/Sheet';
import { FONT_FAMILIES, RADII, SPACING } from '@/src/constants/theme';
import { ColorSchemeContext, useThemeColors } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import type { DatePickerProps } from '@/src/services/device/types';

const INPUTS = {
  date: { type: 'date', format: 'YYYY-MM-DD' },
  time: { type: 'time', format: 'HH:mm' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm' },
};

function PickerInput({ mode, value, onConfirm }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const colorScheme = useContext(ColorSchemeContext);
  const [text, setText] = useState(dayjs(value).format(INPUTS[mode].format));
  const pickedDate = dayjs(mode === 'time' ? `${dayjs(value).format('YYYY-MM-DD')}T${text}` : text);

  return (
    <Column gap="lg" style={{ padding: SPACING.lg }}>
      <input
        data-testid="date-picker"
        type={INPUTS[mode].type}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{
          padding: SPACING.lg,
          border: 0,
          borderRadius: RADII.control,
          font: `22px ${FONT_FAMILIES.medium}`,
          color: colors.text,
          background: colors.background,
          colorScheme,
        }}
      />
      <Button
        label={t('common.done')}
        isDisabled={text === ''}
        onPress={() => onConfirm(pickedDate.toDate())}
      />
    </Column>
  );
}

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  return (
    <Sheet isVisible={props.isVisible} onClose={props.onCancel}>
      <PickerInput {...props} />
    </Sheet>
  );
}
