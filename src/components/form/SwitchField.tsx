import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useThemeColors } from '@/src/hooks/useTheme';
import { RowGroup } from '../Card';
import { ListRow, type ListRowProps } from '../ListRow';
import type { FieldProps } from './FieldFrame';
import { useFormField } from './useFormField';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const colors = useThemeColors();
  const control = (
    <Switch
      aria-label={rowProps.title}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.inactiveControl, true: colors.primary }}
      thumbColor={colors.onPrimary}
    />
  );
  return <ListRow {...rowProps} subtitleLineCount={4} action={control} />;
}

export function SwitchField({ name, label, hint }: FieldProps): ReactElement {
  const { value, setValue } = useFormField<boolean>(name);
  return (
    <RowGroup>
      <SwitchRow title={label} subtitle={hint} value={value} onChange={setValue} />
    </RowGroup>
  );
}
