import type { ReactElement } from 'react';
import { Card } from '@/src/components/Card';
import { BarChart } from '@/src/components/charts/BarChart';
import { Typography } from '@/src/components/Typography';
import { useDepartmentTree } from '@/src/features/departments/useDepartmentTree';
import { useTranslation } from '@/src/i18n';

export function DepartmentChartCard(): ReactElement | null {
  const { t } = useTranslation();
  const { data: nodes = [] } = useDepartmentTree();
  const bars = nodes
    .filter((node) => node.parentId === null)
    .map((node) => ({ id: node.id, label: node.name, value: node.memberCount }));
  if (bars.length === 0) return null;

  return (
    <Card>
      <Typography role="heading" weight="semibold">
        {t('hr.byDepartment')}
      </Typography>
      <BarChart bars={bars} />
    </Card>
  );
}
