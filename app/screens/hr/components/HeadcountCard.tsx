import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/src/components/Card';
import { ProportionBar } from '@/src/components/charts/ProportionBar';
import { Row } from '@/src/components/Layout';
import { Skeleton, SkeletonBlock } from '@/src/components/states/Skeleton';
import { Tag } from '@/src/components/Tag';
import { Typography } from '@/src/components/Typography';
import { RADII } from '@/src/constants/theme';
import { EMPLOYMENT_TYPES } from '@/src/features/members/employment';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import { useGetHeadcountQuery } from '@/src/services/api/generated';

const TYPE_COLORS = { full: 'green', part: 'blue', intern: 'orange' } as const;
const CONTENT_HEIGHT = 98;

function HeadcountSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton>
        <SkeletonBlock height={CONTENT_HEIGHT} radius={RADII.control} />
      </Skeleton>
    </Card>
  );
}

export function HeadcountCard(): ReactElement | null {
  const { t } = useTranslation();
  const { data: headcount, isLoading } = useGetHeadcountQuery({ orgId: useCurrentOrg().id });
  if (!headcount) return isLoading ? <HeadcountSkeleton /> : null;

  return (
    <Card>
      <Row canWrap>
        <Typography role="heading" weight="semibold" style={styles.title}>
          {t('hr.headcount')}
        </Typography>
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

const styles = StyleSheet.create({ title: { flexGrow: 1, flexShrink: 1 } });
