import { useState, type ReactElement } from 'react';
import { FilterPill } from '@/src/components/FilterPill';
import type { UserSummary } from '@/src/services/api/generated';
import { MemberPickerSheet } from './MemberPickerSheet';

interface MemberFilterProps {
  label: string;
  value: UserSummary | undefined;
  onChange: (person: UserSummary | undefined) => void;
}

/** A pill that picks one member. Pressing it again clears the filter. */
export function MemberFilter({ label, value, onChange }: MemberFilterProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterPill
        label={label}
        valueLabel={value?.displayName}
        icon={value && 'close'}
        onPress={() => (value ? onChange(undefined) : setIsOpen(true))}
      />
      <MemberPickerSheet
        isSingle
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        onConfirm={([person]) => onChange(person)}
      />
    </>
  );
}
