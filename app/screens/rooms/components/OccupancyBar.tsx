import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from '@/src/components/Typography';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '@/src/constants/theme';
import { clipToDate, MINUTES_PER_DAY } from '@/src/features/events/calendarLayout';
import type { BusyTime } from '@/src/features/rooms/useRooms';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';

const LABELLED_HOURS = [6, 12, 18];

/** A room's day from midnight to midnight. The list under it gives the same times as text. */
export function OccupancyBar({
  date,
  busyTimes,
}: {
  date: string;
  busyTimes: BusyTime[];
}): ReactElement {
  const styles = useStyles();
  const { formatTime } = useTranslation();

  return (
    <View aria-hidden>
      <View style={styles.track}>
        {busyTimes.map((busyTime, index) => {
          const { startMinute, endMinute } = clipToDate(busyTime, date);
          return (
            <View
              key={index}
              style={[
                styles.segment,
                busyTime.event?.isUnconfirmed && styles.unconfirmedSegment,
                {
                  start: `${(startMinute / MINUTES_PER_DAY) * 100}%`,
                  width: `${((endMinute - startMinute) / MINUTES_PER_DAY) * 100}%`,
                },
              ]}
            />
          );
        })}
      </View>
      <View style={styles.labels}>
        {LABELLED_HOURS.map((hour) => (
          <Typography
            key={hour}
            isCentered
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.label}
          >
            {formatTime(dayjs(date).hour(hour).toDate())}
          </Typography>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 14, borderRadius: RADII.pill, overflow: 'hidden', backgroundColor: colors.fill },
  segment: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: 2,
    borderRadius: 3,
    backgroundColor: colors.link,
  },
  unconfirmedSegment: { backgroundColor: colors.accent },
  labels: { flexDirection: 'row', justifyContent: 'center', marginTop: SPACING.xs },
  label: { width: '25%' },
}));
