import { useState, type ReactElement } from 'react';
import type { IconName } from '../Icon';
import { OptionSheet } from '../overlays/OptionSheet';
import type { Option } from '../SegmentedControl';
import type { FieldProps } from './FieldFrame';
import { PickerBox } from './PickerBox';
import { useFormField } from './useFormField';

interface SelectFieldProps<Value> extends FieldProps {
  icon?: IconName;
  options: Option<Value>[];
  placeholder?: string;
}

export function SelectField<Value>({
  name,
  options,
  ...boxProps
}: SelectFieldProps<Value>): ReactElement {
  const { value, error, setValue } = useFormField<Value>(name);
  const [isOpen, setIsOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label;

  return (
    <>
      <PickerBox {...boxProps} text={text} error={error} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={boxProps.label}
        options={options}
        value={value}
        onChange={setValue}
      />
    </>
  );
}
