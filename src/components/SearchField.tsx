import type { ReactElement } from 'react';
import { useTranslation } from '@/src/i18n';
import { ClearButton } from './form/ClearButton';
import { InputBox } from './form/InputBox';

const MAX_SEARCH_LENGTH = 200;

export interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField({
  value,
  onChange,
  placeholder,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      icon="search-outline"
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && <ClearButton label={t('common.clear')} onPress={() => onChange('')} />
      }
    />
  );
}
