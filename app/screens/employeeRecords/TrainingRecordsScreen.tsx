import type { ReactElement } from 'react';
import { SyncTag } from '@/app/components/SyncTag';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Avatar } from '@/src/components/Avatar';
import { FloatingButton } from '@/src/components/FloatingButton';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/screen/Screen';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { useTrainingRecords } from '@/src/features/employeeRecords/training';
import { useHoursFormat } from '@/src/features/employeeRecords/useHoursFormat';
import { useTranslation } from '@/src/i18n';
import { TotalHoursCard } from './components/TotalHoursCard';

export function TrainingRecordsScreen({
  route,
  navigation,
}: RootStackScreenProps<'TrainingRecords'>): ReactElement {
  const { t, formatDate } = useTranslation();
  const formatHours = useHoursFormat();
  const { person } = route.params;
  const query = useTrainingRecords(person?.id);
  const addButton = {
    label: t('records.training.add'),
    onPress: () => navigation.navigate('TrainingForm', { person }),
  };

  return (
    <Screen title={t('records.training.title')} subtitle={person?.displayName}>
      <QueryList
        query={query}
        header={query.totalHours ? <TotalHoursCard totalHours={query.totalHours} /> : null}
        getSectionTitle={(record) => `${record.title} · ${formatDate(record.date)}`}
        renderItem={({ item }) => (
          <ListRow
            leading={<Avatar person={item.user} size={36} />}
            title={item.user.displayName}
            value={formatHours(item.hours)}
            tag={<SyncTag entry={item.outboxEntry} />}
            hasChevron
            onPress={() => navigation.navigate('TrainingForm', { record: item })}
          />
        )}
        emptyState={
          <EmptyState
            icon="school"
            title={t('records.training.empty')}
            hint={t('records.training.emptyHint')}
            action={addButton}
          />
        }
      />
      <FloatingButton {...addButton} listQuery={query} />
    </Screen>
  );
}
