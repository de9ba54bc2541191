import type { ReactElement } from 'react';
import { DepartmentFilter } from '@/app/components/departments/DepartmentFilter';
import { FilterMenu } from '@/src/components/FilterMenu';
import { Row } from '@/src/components/Layout';
import { EMPLOYEE_STATUSES, EMPLOYMENT_TYPES } from '@/src/features/members/employment';
import { useTranslation } from '@/src/i18n';
import type { ListEmployeesApiArg } from '@/src/services/api/generated';

export type RosterFilter = Pick<ListEmployeesApiArg, 'departmentId' | 'employmentType' | 'status'>;

interface RosterFiltersProps {
  filter: RosterFilter;
  onChange: (filter: RosterFilter) => void;
}

export function RosterFilters({ filter, onChange }: RosterFiltersProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row canWrap>
      <DepartmentFilter
        value={filter.departmentId}
        onChange={(departmentId) => onChange({ ...filter, departmentId })}
      />
      <FilterMenu
        label={t('hr.roster.type')}
        clearLabel={t('hr.roster.allTypes')}
        options={EMPLOYMENT_TYPES.map((value) => ({ value, label: t(`hr.types.${value}`) }))}
        value={filter.employmentType}
        onChange={(employmentType) => onChange({ ...filter, employmentType })}
      />
      <FilterMenu
        label={t('hr.status')}
        clearLabel={t('hr.roster.currentStaff')}
        options={EMPLOYEE_STATUSES.map((value) => ({ value, label: t(`hr.statuses.${value}`) }))}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
    </Row>
  );
}
