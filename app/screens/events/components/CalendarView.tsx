import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorState, isAccessError } from '@/src/components/states/ErrorState';
import { Notice } from '@/src/components/states/Notice';
import { Skeleton, SkeletonBlock } from '@/src/components/states/Skeleton';
import { RADII, SPACING } from '@/src/constants/theme';
import { isDayLong, listEventsInRange } from '@/src/features/events/calendarLayout';
import { getDateRange } from '@/src/features/events/eventTime';
import { useWeekEvents } from '@/src/features/events/useEvents';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import { listWeekDates } from '@/src/utils/dates';
import { AllDayRow } from './AllDayRow';
import { GUTTER_WIDTH } from './GutterLabel';
import { TimeGrid } from './TimeGrid';
import { WeekdayHeader } from './WeekdayHeader';

interface CalendarViewProps {
  date: string;
  isWeek: boolean;
  onOpenDate: (date: string) => void;
}

/** The grid stays usable while a week is loading or has failed to load, so events can be added offline. */
export function CalendarView({ date, isWeek, onOpenDate }: CalendarViewProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { events: weekEvents, isLoaded, error, refetch } = useWeekEvents(date);
  const dates = isWeek ? listWeekDates(date) : [date];
  const events = isWeek ? weekEvents : listEventsInRange(weekEvents, getDateRange(date));
  if (isAccessError(error)) return <ErrorState error={error} onRetry={refetch} />;

  return (
    <View style={styles.card}>
      {isWeek && <WeekdayHeader dates={dates} onPress={onOpenDate} />}
      {!isLoaded && error !== undefined && (
        <View style={styles.notice}>
          <Notice
            tone="danger"
            text={t('events.loadFailed')}
            action={{ label: t('common.retry'), onPress: refetch }}
          />
        </View>
      )}
      {isLoaded && events.length === 0 && (
        <View style={styles.notice}>
          <Notice tone="info" icon="calendar-clear-outline" text={t('events.empty')} />
        </View>
      )}
      <AllDayRow dates={dates} events={events.filter(isDayLong)} />
      <TimeGrid dates={dates} events={events} onRefresh={refetch} />
      {!isLoaded && error === undefined && (
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock height={30} radius={RADII.tag} />
          <SkeletonBlock height={60} radius={RADII.tag} />
          <SkeletonBlock height={90} width="50%" radius={RADII.tag} />
        </Skeleton>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flex: 1,
    marginTop: SPACING.md,
    marginHorizontal: SPACING.lg,
    borderTopStartRadius: RADII.card,
    borderTopEndRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  notice: { padding: SPACING.sm },
  skeleton: {
    position: 'absolute',
    top: 80,
    start: GUTTER_WIDTH,
    end: SPACING.md,
    gap: 60,
    pointerEvents: 'none',
  },
}));
