import { useState, type ReactElement } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { OptionSheet } from './overlays/OptionSheet';
import type { Option } from './SegmentedControl';

interface OptionRowProps<Value> extends Pick<ListRowProps, 'title' | 'icon' | 'leading'> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows a setting's value and opens a sheet to change it. */
export function OptionRow<Value>({
  options,
  value,
  onChange,
  ...rowProps
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        value={options.find((option) => option.value === value)?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={rowProps.title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
