import type { ReactElement } from 'react';
import { IconTile } from '@/src/components/IconTile';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/screen/Screen';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { useTrainingRecords } from '@/src/features/employeeRecords/training';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import { TotalHoursCard } from './components/TotalHoursCard';

export function OwnTrainingScreen(): ReactElement {
  const { t, formatDate, formatNumber } = useTranslation();
  const query = useTrainingRecords(useCurrentUser().id);

  return (
    <Screen title={t('records.training.title')}>
      <QueryList
        query={query}
        header={query.totalHours ? <TotalHoursCard totalHours={query.totalHours} /> : null}
        renderItem={({ item }) => (
          <ListRow
            leading={<IconTile icon="ribbon-outline" />}
            title={item.title}
            subtitle={`${formatDate(item.date)} · ${t('records.training.hourCount', { count: item.hours, hours: formatNumber(item.hours) })}`}
          />
        )}
        emptyState={
          <EmptyState
            icon="school"
            title={t('records.training.empty')}
            hint={t('records.ownEmptyHint')}
          />
        }
      />
    </Screen>
  );
}
