import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FloatingButton } from '@/src/components/FloatingButton';
import { Screen } from '@/src/components/screen/Screen';
import { SegmentedControl } from '@/src/components/SegmentedControl';
import { WeekStrip } from '@/src/components/WeekStrip';
import { SPACING } from '@/src/constants/theme';
import { suggestRange } from '@/src/features/events/eventTime';
import { useMemberSearch } from '@/src/features/members/useMemberSearch';
import { useRooms } from '@/src/features/rooms/useRooms';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import { addDays, toIsoDate } from '@/src/utils/dates';
import { CalendarView } from './components/CalendarView';
import { PeriodSwiper } from './components/PeriodSwiper';
import { RoomsView } from './components/RoomsView';
import { WeekSwitcher } from './components/WeekSwitcher';

const VIEWS = ['day', 'week', 'rooms'] as const;

export function ScheduleScreen({
  navigation,
  route,
}: RootStackScreenProps<'Schedule'>): ReactElement {
  const { t, formatMonth } = useTranslation();
  const { DatePicker } = useServices().device;
  const routeDate = dayjs(route.params?.date);
  const date = toIsoDate(routeDate.isValid() ? routeDate : undefined);
  const [view, setView] = useState<(typeof VIEWS)[number]>(
    route.params?.showsRooms ? 'rooms' : 'day',
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // These fill the cache from which the event form offers people and rooms offline.
  useMemberSearch('');
  useRooms();

  function setDate(nextDate: string): void {
    navigation.setParams({ date: nextDate });
  }

  const DateSelector = view === 'week' ? WeekSwitcher : WeekStrip;
  const periodDayCount = view === 'week' ? 7 : 1;

  return (
    <Screen
      title={formatMonth(date)}
      headerContent={<DateSelector date={date} onChange={setDate} />}
      actions={[
        date !== toIsoDate() && {
          icon: 'today-outline',
          label: t('common.today'),
          onPress: () => setDate(toIsoDate()),
        },
        {
          icon: 'calendar-outline',
          label: t('events.pickDate'),
          onPress: () => setIsPickerOpen(true),
        },
      ]}
    >
      <View style={styles.views}>
        <SegmentedControl
          options={VIEWS.map((value) => ({ value, label: t(`events.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      <PeriodSwiper onSwipe={(direction) => setDate(addDays(date, direction * periodDayCount))}>
        {view === 'rooms' ? (
          <RoomsView date={date} />
        ) : (
          <CalendarView
            date={date}
            isWeek={view === 'week'}
            onOpenDate={(openedDate) => {
              setDate(openedDate);
              setView('day');
            }}
          />
        )}
      </PeriodSwiper>
      <FloatingButton
        label={t('events.new')}
        onPress={() => navigation.navigate('EventForm', { range: suggestRange(date) })}
      />
      <DatePicker
        isVisible={isPickerOpen}
        mode="date"
        value={dayjs(date).toDate()}
        onCancel={() => setIsPickerOpen(false)}
        onConfirm={(pickedDate) => {
          setIsPickerOpen(false);
          setDate(toIsoDate(pickedDate));
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
