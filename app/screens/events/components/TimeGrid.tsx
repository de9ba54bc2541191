import dayjs from 'dayjs';
import { useRef, type ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SIZES, SPACING } from '@/src/constants/theme';
import { getMinuteOfDay } from '@/src/features/events/calendarLayout';
import { MINUTE_MS } from '@/src/features/events/eventTime';
import type { PendingEvent } from '@/src/features/events/pendingEvents';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import { usePullToRefresh } from '@/src/hooks/usePullToRefresh';
import { useTranslation } from '@/src/i18n';
import { toIsoDate } from '@/src/utils/dates';
import { DayColumn } from './DayColumn';
import { GutterLabel } from './GutterLabel';

const BASE_HOUR_HEIGHT = 60;
const MORNING_HOUR = 8;
const MAX_VISIBLE_PAST_HOURS = 4;
/** Any date on which no time zone changes its offset. */
const HOUR_STARTS = Array.from(
  { length: 24 },
  (_, hour) => `2001-01-01T${String(hour).padStart(2, '0')}:00`,
);

/** The grid opens on the morning, unless the current time would then be out of view. */
function getFirstVisibleHour(currentHour: number): number {
  return Math.min(currentHour, Math.max(MORNING_HOUR, currentHour - MAX_VISIBLE_PAST_HOURS));
}

interface TimeGridProps {
  dates: string[];
  events: PendingEvent[];
  onRefresh: () => PromiseLike<unknown>;
}

export function TimeGrid({ dates, events, onRefresh }: TimeGridProps): ReactElement {
  const { formatHour } = useTranslation();
  const nowMs = useCurrentTime(MINUTE_MS);
  const refreshProps = usePullToRefresh(onRefresh);
  const hourHeight = BASE_HOUR_HEIGHT * Math.max(useWindowDimensions().fontScale, 1);
  const paddingBottom = useBottomInset() + SIZES.floatingButton + SPACING.xl;
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);

  function scrollToInitialHour(): void {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    scrollRef.current?.scrollTo({
      y: getFirstVisibleHour(dayjs(nowMs).hour()) * hourHeight,
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={scrollToInitialHour}
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <View style={styles.hours}>
        {HOUR_STARTS.map((hourStart) => (
          <GutterLabel
            key={hourStart}
            text={formatHour(hourStart)}
            style={{ height: hourHeight }}
          />
        ))}
      </View>
      {dates.map((date) => (
        <DayColumn
          key={date}
          date={date}
          events={events}
          minuteHeight={hourHeight / 60}
          isCompact={dates.length > 1}
          currentMinute={date === toIsoDate(nowMs) ? getMinuteOfDay(nowMs) : undefined}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', paddingTop: 20 },
  hours: { marginTop: -SPACING.sm },
});
