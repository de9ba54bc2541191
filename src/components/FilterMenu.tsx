import { useState, type ReactElement } from 'react';
import { FilterPill } from './FilterPill';
import { OptionSheet } from './overlays/OptionSheet';
import type { Option } from './SegmentedControl';

interface FilterMenuProps<Value> {
  label: string;
  /** The option that clears the filter, which sets `value` to undefined. */
  clearLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A pill that opens a sheet of options. Several of them combine into one filter. */
export function FilterMenu<Value>({
  label,
  clearLabel,
  options,
  value,
  onChange,
}: FilterMenuProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <FilterPill
        label={label}
        valueLabel={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={[{ value: undefined, label: clearLabel }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
