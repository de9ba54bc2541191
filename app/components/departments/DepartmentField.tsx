import { useState, type ReactElement } from 'react';
import { RowGroup } from '@/src/components/Card';
import type { FieldProps } from '@/src/components/form/FieldFrame';
import { PickerBox } from '@/src/components/form/PickerBox';
import { useFormField } from '@/src/components/form/useFormField';
import { ListRow } from '@/src/components/ListRow';
import { Sheet } from '@/src/components/overlays/Sheet';
import { SelectionMark } from '@/src/components/SelectionMark';
import { QueryList } from '@/src/components/states/QueryList';
import { omitSubtree, type DepartmentNode } from '@/src/features/departments/departmentTree';
import { useDepartmentTree } from '@/src/features/departments/useDepartmentTree';
import { useTranslation } from '@/src/i18n';
import { DepartmentIcon } from './DepartmentIcon';

interface DepartmentFieldProps extends FieldProps {
  /** What null means. Defaults to "No department". */
  noneLabel?: string;
  /** Hides this department and its descendants. */
  excludedId?: string;
}

/** A form field whose value is a department's id, or null. Hidden when there is none to choose. */
export function DepartmentField({
  name,
  noneLabel,
  excludedId,
  ...boxProps
}: DepartmentFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<string | null>(name);
  const [isOpen, setIsOpen] = useState(false);
  const query = useDepartmentTree();
  const nodes = query.data && excludedId ? omitSubtree(query.data, excludedId) : query.data;
  const noneText = noneLabel ?? t('departments.none');
  if (value === null && nodes?.length === 0) return null;

  function renderOption(node?: DepartmentNode): ReactElement {
    const id = node?.id ?? null;
    return (
      <ListRow
        role="radio"
        aria-checked={id === value}
        leading={node && <DepartmentIcon depth={node.ancestorIds.length} />}
        title={node?.name ?? noneText}
        trailing={id === value && <SelectionMark isSelected />}
        onPress={() => {
          setValue(id);
          setIsOpen(false);
        }}
      />
    );
  }

  return (
    <>
      <PickerBox
        {...boxProps}
        icon="git-network-outline"
        text={value === null ? noneText : nodes?.find((node) => node.id === value)?.name}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isTall isVisible={isOpen} onClose={() => setIsOpen(false)} title={boxProps.label}>
        <QueryList
          query={{ ...query, data: nodes }}
          header={<RowGroup>{renderOption()}</RowGroup>}
          renderItem={({ item }) => renderOption(item)}
          emptyState={null}
        />
      </Sheet>
    </>
  );
}
