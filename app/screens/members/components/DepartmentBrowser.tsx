import type { ReactElement } from 'react';
import { DepartmentIcon } from '@/app/components/departments/DepartmentIcon';
import { Breadcrumb } from '@/src/components/Breadcrumb';
import { RowGroup } from '@/src/components/Card';
import { ListRow } from '@/src/components/ListRow';
import type { DepartmentNode } from '@/src/features/departments/departmentTree';
import { useTranslation } from '@/src/i18n';

interface DepartmentBrowserProps {
  nodes: DepartmentNode[];
  /** Undefined at the top of the tree. */
  department: DepartmentNode | undefined;
  showsChildren: boolean;
  onSelect: (departmentId: string | null) => void;
}

/** The path to `department` and the departments directly under it. */
export function DepartmentBrowser({
  nodes,
  department,
  showsChildren,
  onSelect,
}: DepartmentBrowserProps): ReactElement {
  const { t, formatNumber } = useTranslation();
  const childNodes = nodes.filter((node) => node.parentId === (department?.id ?? null));
  const path = nodes
    .filter((node) => node === department || department?.ancestorIds.includes(node.id))
    .map((node) => ({ value: node.id, label: node.name }));

  return (
    <>
      {department && (
        <Breadcrumb
          items={[{ value: null, label: t('members.all') }, ...path]}
          onSelect={onSelect}
        />
      )}
      {showsChildren && childNodes.length > 0 && (
        <RowGroup>
          {childNodes.map((node) => (
            <ListRow
              key={node.id}
              leading={<DepartmentIcon />}
              title={node.name}
              value={formatNumber(node.memberCount)}
              hasChevron
              onPress={() => onSelect(node.id)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
