import type { ReactElement } from 'react';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { InputBox, type InputBoxProps } from './InputBox';
import { useFormField } from './useFormField';

export function TextField({
  name,
  label,
  hint,
  ...inputProps
}: FieldProps & InputBoxProps): ReactElement {
  const { value, error, setValue } = useFormField<string>(name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputBox
        aria-label={label}
        value={value}
        onChangeText={setValue}
        hasError={error !== undefined}
        {...inputProps}
      />
    </FieldFrame>
  );
}
