import { useEffect, useRef, useState, type ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SIZES, SPACING } from '@/src/constants/theme';
import { getFocusHour, getMinuteOfDay, MORNING_HOUR } from '@/src/features/events/calendarLayout';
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
const MAX_FOCUS_OFFSET = 180;
/** Any date on which no time zone changes its offset. */
const HOUR_STARTS = Array.from(
  { length: 24 },
  (_, hour) => `2001-01-01T${String(hour).padStart(2, '0')}:00`,
);

/** The grid opens on the morning, unless `focusHour` could then be out of view. */
function getScrollOffset(focusHour: number, hourHeight: number): number {
  const focusTop = focusHour * hourHeight;
  return Math.min(focusTop, Math.max(MORNING_HOUR * hourHeight, focusTop - MAX_FOCUS_OFFSET));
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
  const [hasContentSize, setHasContentSize] = useState(false);
  // Not `nowMs`, whose updates would scroll the grid while it is read.
  const [mountTimeMs] = useState(nowMs);
  const scrollOffset = getScrollOffset(getFocusHour(events, dates, mountTimeMs), hourHeight);
  const periodKey = dates.join();

  useEffect(() => {
    if (hasContentSize) scrollRef.current?.scrollTo({ y: scrollOffset, animated: false });
  }, [hasContentSize, scrollOffset, periodKey]);

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={() => setHasContentSize(true)}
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
