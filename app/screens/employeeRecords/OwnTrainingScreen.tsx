import type { ReactElement } from 'react';
import { IconTile } from '@/src/components/IconTile';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/screen/Screen';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { useTrainingRecords } from '@/src/features/employeeRecords/training';
import { useHoursFormat } from '@/src/features/employeeRecords/useHoursFormat';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import { TotalHoursCard } from './components/TotalHoursCard';

export function OwnTrainingScreen(): ReactElement {
  const { t, formatDate } = useTranslation();
  const formatHours = useHoursFormat();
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
            subtitle={`${formatDate(item.date)} · ${formatHours(item.hours)}`}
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
