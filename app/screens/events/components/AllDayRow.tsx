import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { SPACING } from '@/src/constants/theme';
import { getDateRange, getLocalRange, isOverlapping } from '@/src/features/events/eventTime';
import type { PendingEvent } from '@/src/features/events/pendingEvents';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import { EventBlock } from './EventBlock';
import { GutterLabel } from './GutterLabel';

const MIN_BAR_HEIGHT = 30;

/** One bar per event, across the dates that it covers. */
export function AllDayRow({
  dates,
  events,
}: {
  dates: string[];
  events: PendingEvent[];
}): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const columnPercent = 100 / dates.length;
  if (events.length === 0) return null;

  return (
    <View style={styles.row}>
      <GutterLabel text={t('events.allDay')} style={styles.label} />
      <ScrollView style={styles.list} contentContainerStyle={styles.bars}>
        {events.map((event) => {
          const coverage = dates.map((date) =>
            isOverlapping(getLocalRange(event), getDateRange(date)),
          );
          return (
            <EventBlock
              key={event.id}
              event={event}
              isCompact={dates.length > 1}
              lineCount={1}
              style={{
                minHeight: MIN_BAR_HEIGHT,
                marginStart: `${coverage.indexOf(true) * columnPercent}%`,
                width: `${coverage.filter(Boolean).length * columnPercent}%`,
              }}
            />
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.fill },
  label: { paddingTop: SPACING.md },
  list: { flex: 1, maxHeight: 116 },
  bars: { paddingVertical: SPACING.sm },
}));
