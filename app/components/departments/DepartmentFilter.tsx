import type { ReactElement } from 'react';
import { FilterMenu } from '@/src/components/FilterMenu';
import { useDepartmentTree } from '@/src/features/departments/useDepartmentTree';
import { useTranslation } from '@/src/i18n';

interface DepartmentFilterProps {
  value: string | undefined;
  onChange: (departmentId: string | undefined) => void;
}

/** Renders nothing in an org without departments. */
export function DepartmentFilter(props: DepartmentFilterProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: departments = [] } = useDepartmentTree();
  if (departments.length === 0) return null;

  return (
    <FilterMenu
      {...props}
      label={t('departments.department')}
      clearLabel={t('hr.roster.allDepartments')}
      options={departments.map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}
