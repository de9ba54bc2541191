import type { ReactElement } from 'react';
import { Card } from '@/src/components/Card';
import { Column, Row } from '@/src/components/Layout';
import { Screen } from '@/src/components/screen/Screen';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { Typography } from '@/src/components/Typography';
import { usePerformanceRecords } from '@/src/features/employeeRecords/performance';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import { ScoreChartCard } from './components/ScoreChartCard';

export function OwnPerformanceScreen(): ReactElement {
  const { t, formatDate, formatNumber } = useTranslation();
  const query = usePerformanceRecords(useCurrentUser().id);

  return (
    <Screen title={t('records.performance.title')}>
      <QueryList
        query={query}
        layout="cards"
        header={query.data?.length ? <ScoreChartCard records={query.data} /> : null}
        renderItem={({ item }) => (
          <Card>
            <Row>
              <Column isFlexible>
                <Typography weight="semibold">{item.period}</Typography>
                <Typography variant="caption" color="secondaryText">
                  {formatDate(item.createdAt)}
                </Typography>
              </Column>
              <Typography variant="title" color="link" isTabular>
                {formatNumber(item.score)}
              </Typography>
            </Row>
            {item.comment !== '' && (
              <Typography selectable variant="secondary">
                {item.comment}
              </Typography>
            )}
          </Card>
        )}
        emptyState={
          <EmptyState
            icon="trending-up"
            title={t('records.performance.empty')}
            hint={t('records.ownEmptyHint')}
          />
        }
      />
    </Screen>
  );
}
