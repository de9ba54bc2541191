import { useContext, type ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { ColorSchemeContext } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import type { DatePickerProps } from './types';

export function NativeDatePicker({ value, ...props }: DatePickerProps): ReactElement {
  const { t, locale } = useTranslation();
  const colorScheme = useContext(ColorSchemeContext);

  return (
    <DateTimePickerModal
      {...props}
      date={value}
      locale={locale}
      isDarkModeEnabled={colorScheme === 'dark'}
      themeVariant={colorScheme}
      confirmTextIOS={t('common.done')}
      cancelTextIOS={t('common.cancel')}
    />
  );
}
