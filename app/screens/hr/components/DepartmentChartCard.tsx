import type { ReactElement } from 'react';
import { Card } from '@/src/components/Card';
import { BarChart } from '@/src/components/charts/BarChart';
import { Typography } from '@/src/components/Typography';
import { useDepartmentTree } from '@/src/features/departments/useDepartmentTree';
import { useMemberSearch } from '@/src/features/members/useMemberSearch';
import { useTranslation } from '@/src/i18n';

export function DepartmentChartCard(): ReactElement | null {
  const { t } = useTranslation();
  const { data: nodes = [] } = useDepartmentTree();
  const { memberCount = 0 } = useMemberSearch('');
  const bars = nodes
    .filter((node) => node.parentId === null)
    .map((node) => ({ id: node.id, label: node.name, value: node.memberCount }));
  if (bars.length === 0) return null;

  const unassignedCount = bars.reduce((count, bar) => count - bar.value, memberCount);
  if (unassignedCount > 0) {
    bars.push({ id: 'none', label: t('departments.none'), value: unassignedCount });
  }

  return (
    <Card>
      <Typography role="heading" weight="semibold">
        {t('hr.byDepartment')}
      </Typography>
      <BarChart bars={bars} />
    </Card>
  );
}
