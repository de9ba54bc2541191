import type { ReactElement } from 'react';
import { Card } from '@/src/components/Card';
import { ProportionBar } from '@/src/components/charts/ProportionBar';
import { Column, Row } from '@/src/components/Layout';
import { Tag } from '@/src/components/Tag';
import { Typography } from '@/src/components/Typography';
import { EMPLOYMENT_TYPES } from '@/src/features/members/employment';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import { useGetHeadcountQuery } from '@/src/services/api/generated';

const TYPE_COLORS = { full: 'green', part: 'blue', intern: 'orange' } as const;

export function HeadcountCard(): ReactElement | null {
  const { t } = useTranslation();
  const { data: headcount } = useGetHeadcountQuery({ orgId: useCurrentOrg().id });
  if (!headcount) return null;

  return (
    <Card>
      <Row>
        <Column isFlexible>
          <Typography role="heading" weight="semibold">
            {t('hr.headcount')}
          </Typography>
        </Column>
        {headcount.probationCount > 0 && (
          <Tag tone="warning" label={t('hr.probationCount', { count: headcount.probationCount })} />
        )}
      </Row>
      <ProportionBar
        segments={EMPLOYMENT_TYPES.map((type) => ({
          label: t(`hr.types.${type}`),
          value: headcount.countByType[type],
          color: TYPE_COLORS[type],
        }))}
      />
    </Card>
  );
}
