import type { ReactElement } from 'react';
import { SyncTag } from '@/app/components/SyncTag';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Avatar } from '@/src/components/Avatar';
import { FloatingButton } from '@/src/components/FloatingButton';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/screen/Screen';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { Typography } from '@/src/components/Typography';
import { usePerformanceRecords } from '@/src/features/employeeRecords/performance';
import { useTranslation } from '@/src/i18n';
import { ScoreChartCard } from './components/ScoreChartCard';

export function PerformanceRecordsScreen({
  route,
  navigation,
}: RootStackScreenProps<'PerformanceRecords'>): ReactElement {
  const { t, formatNumber } = useTranslation();
  const { person } = route.params;
  const query = usePerformanceRecords(person?.id);
  const addButton = {
    label: t('records.performance.add'),
    onPress: () => navigation.navigate('PerformanceForm', { person }),
  };

  return (
    <Screen title={t('records.performance.title')} subtitle={person?.displayName}>
      <QueryList
        query={query}
        header={person && query.data?.length ? <ScoreChartCard records={query.data} /> : null}
        getSectionTitle={(record) => record.period}
        renderItem={({ item }) => (
          <ListRow
            leading={<Avatar person={item.user} />}
            title={item.user.displayName}
            subtitle={item.comment}
            tag={
              <>
                <SyncTag entry={item.outboxEntry} />
                <Typography variant="header" color="link" isTabular>
                  {formatNumber(item.score)}
                </Typography>
              </>
            }
            onPress={() => navigation.navigate('PerformanceForm', { record: item })}
          />
        )}
        emptyState={
          <EmptyState
            icon="trending-up"
            title={t('records.performance.empty')}
            hint={t('records.performance.emptyHint')}
            action={addButton}
          />
        }
      />
      <FloatingButton {...addButton} listQuery={query} />
    </Screen>
  );
}
