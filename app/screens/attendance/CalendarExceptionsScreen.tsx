import type { ReactElement } from 'react';
import { SyncTag } from '@/app/components/SyncTag';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FloatingButton } from '@/src/components/FloatingButton';
import { IconTile } from '@/src/components/IconTile';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/screen/Screen';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { useCalendarExceptions } from '@/src/features/attendance/calendarExceptions';
import { useOrgClock } from '@/src/features/attendance/useOrgClock';
import { useTranslation } from '@/src/i18n';

const TYPE_TILES = {
  holiday: { icon: 'sunny', tone: 'warning' },
  workday: { icon: 'briefcase', tone: 'info' },
} as const;

export function CalendarExceptionsScreen({
  navigation,
}: RootStackScreenProps<'CalendarExceptions'>): ReactElement {
  const { t, formatDate } = useTranslation();
  const { today } = useOrgClock();
  const query = useCalendarExceptions(today);
  const addButton = {
    label: t('attendance.exceptions.add'),
    onPress: () => navigation.navigate('CalendarExceptionForm', {}),
  };

  return (
    <Screen title={t('attendance.exceptions.title')}>
      <QueryList
        query={query}
        getSectionTitle={({ date }) =>
          t(date >= today ? 'attendance.exceptions.upcoming' : 'attendance.exceptions.past')
        }
        renderItem={({ item: exception }) => (
          <ListRow
            leading={<IconTile {...TYPE_TILES[exception.type]} />}
            title={exception.name}
            subtitle={`${formatDate(exception.date)} · ${t(`attendance.exceptions.types.${exception.type}`)}`}
            tag={<SyncTag entry={exception.outboxEntry} />}
            hasChevron
            onPress={() => navigation.navigate('CalendarExceptionForm', { exception })}
          />
        )}
        emptyState={
          <EmptyState
            icon="sunny"
            title={t('attendance.exceptions.empty.title')}
            hint={t('attendance.exceptions.empty.hint')}
            action={addButton}
          />
        }
      />
      <FloatingButton {...addButton} listQuery={query} />
    </Screen>
  );
}
