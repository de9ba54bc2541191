import dayjs from 'dayjs';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { SPACING } from '@/src/constants/theme';
import { computeDayLayout, MINUTES_PER_DAY } from '@/src/features/events/calendarLayout';
import { buildDefaultRange } from '@/src/features/events/eventTime';
import type { PendingEvent } from '@/src/features/events/pendingEvents';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import { EventBlock } from './EventBlock';

/** The grid grows with the text size, so a line of text and a block's padding cover fixed durations. */
const TEXT_LINE_MINUTES = 16;
const BLOCK_PADDING_MINUTES = 12;

interface TimeSlotsProps {
  date: string;
  minuteHeight: number;
  isCompact: boolean;
}

/** The grid's lines. Each slot starts a new event at its time. */
const TimeSlots = memo(function TimeSlots({
  date,
  minuteHeight,
  isCompact,
}: TimeSlotsProps): ReactElement[] {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { t, formatDay, formatTime } = useTranslation();
  const slotMinutes = isCompact ? 60 : 30;
  const day = formatDay(date);

  return Array.from({ length: MINUTES_PER_DAY / slotMinutes }, (_, index) => {
    const minute = index * slotMinutes;
    const start = dayjs(date).minute(minute).toDate();
    return (
      <Pressable
        key={minute}
        role="button"
        aria-label={t('events.addAt', { day, time: formatTime(start) })}
        onPress={() => navigation.navigate('EventForm', { range: buildDefaultRange(start) })}
        style={({ pressed }) => [
          { height: slotMinutes * minuteHeight },
          minute % 60 === 0 && styles.hourStart,
          pressed && styles.pressedSlot,
        ]}
      />
    );
  });
});

interface DayColumnProps extends TimeSlotsProps {
  events: PendingEvent[];
  /** Set for today's column. */
  currentMinute: number | undefined;
}

export function DayColumn({ events, currentMinute, ...slotProps }: DayColumnProps): ReactElement {
  const styles = useStyles();
  const { date, minuteHeight, isCompact } = slotProps;
  // The line lies under the events, since a struck-through title means a declined event.
  const currentTimePosition = currentMinute !== undefined && { top: currentMinute * minuteHeight };

  return (
    <View style={[styles.column, isCompact && styles.dividedColumn]}>
      <TimeSlots {...slotProps} />
      {currentTimePosition && <View style={[styles.currentTimeLine, currentTimePosition]} />}
      <View style={[styles.eventLayer, !isCompact && styles.insetLayer]}>
        {computeDayLayout(events, date).map(
          ({ event, startMinute, endMinute, columnIndex, columnCount }) => (
            <EventBlock
              key={event.id}
              event={event}
              isCompact={isCompact}
              lineCount={Math.floor(
                (endMinute - startMinute - BLOCK_PADDING_MINUTES) / TEXT_LINE_MINUTES,
              )}
              style={{
                position: 'absolute',
                top: startMinute * minuteHeight,
                height: (endMinute - startMinute) * minuteHeight,
                start: `${(columnIndex / columnCount) * 100}%`,
                width: `${100 / columnCount}%`,
              }}
            />
          ),
        )}
      </View>
      {currentTimePosition && <View style={[styles.currentTimeDot, currentTimePosition]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1 },
  dividedColumn: { borderStartWidth: 1, borderStartColor: colors.fill },
  hourStart: { borderTopWidth: 1, borderTopColor: colors.fill },
  pressedSlot: { backgroundColor: colors.linkTint },
  eventLayer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    end: 0,
    pointerEvents: 'box-none',
  },
  insetLayer: { end: SPACING.md },
  currentTimeLine: {
    position: 'absolute',
    start: 0,
    end: 0,
    height: 2,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
  currentTimeDot: {
    position: 'absolute',
    marginTop: -3,
    start: -4,
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
}));
