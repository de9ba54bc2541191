import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/src/components/Card';
import { Icon, type IconName } from '@/src/components/Icon';
import { Row } from '@/src/components/Layout';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { MAX_BAR_FONT_SCALE, RADII, SIZES, SPACING, TONES } from '@/src/constants/theme';
import { ISO_WEEKDAYS, useAttendanceText } from '@/src/features/attendance/useAttendanceText';
import { createThemedStyles, useThemeColors } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import type { AttendanceDay, AttendanceFlag } from '@/src/services/api/generated';
import { addDays, listWeekDates } from '@/src/utils/dates';
import { FLAG_TONES } from './FlagTag';

const MAX_WEEK_COUNT = 6;
const FLAG_ICONS: Record<AttendanceFlag, IconName> = {
  normal: 'checkmark',
  late: 'time',
  early: 'time',
  unverified: 'help-circle',
  outside: 'location',
  incomplete: 'alert-circle',
  missing: 'close',
  field: 'navigate',
  leave: 'cafe',
};

interface DayCellProps {
  date: string;
  day: AttendanceDay | undefined;
  isToday: boolean;
  onPress: () => void;
}

function DayCell({ date, day, isToday, onPress }: DayCellProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const { t, formatDate } = useTranslation();
  const flags = day?.flags ?? [];
  const [mainFlag] = flags;
  const tone = mainFlag && TONES[FLAG_TONES[mainFlag]];
  const color = tone?.foreground ?? (day?.isWorkday ? 'text' : 'secondaryText');

  return (
    <Touchable
      aria-label={[formatDate(date), ...flags.map((flag) => t(`attendance.flags.${flag}`))].join(
        ', ',
      )}
      onPress={onPress}
      style={[
        styles.cell,
        tone && { backgroundColor: colors[tone.background] },
        isToday && styles.today,
      ]}
    >
      <Typography
        variant="secondary"
        weight={tone || day?.isWorkday ? 'semibold' : 'regular'}
        color={color}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {dayjs(date).date()}
      </Typography>
      <View style={styles.icon}>
        {mainFlag && <Icon name={FLAG_ICONS[mainFlag]} size={12} color={color} />}
      </View>
    </Touchable>
  );
}

interface AttendanceCalendarProps {
  /** `YYYY-MM` */
  month: string;
  today: string;
  days: AttendanceDay[];
  onSelect: (date: string) => void;
}

export function AttendanceCalendar({
  month,
  today,
  days,
  onSelect,
}: AttendanceCalendarProps): ReactElement {
  const styles = useStyles();
  const { formatWeekday } = useAttendanceText();
  const weeks = Array.from({ length: MAX_WEEK_COUNT }, (_, index) =>
    listWeekDates(addDays(`${month}-01`, index * 7)),
  ).filter((dates) => dates.some((date) => date.startsWith(month)));

  return (
    <Card style={styles.card}>
      <Row gap="xs">
        {ISO_WEEKDAYS.map((weekday) => (
          <Typography
            key={weekday}
            variant="caption"
            color="secondaryText"
            isCentered
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={[styles.column, styles.weekday]}
          >
            {formatWeekday(weekday)}
          </Typography>
        ))}
      </Row>
      {weeks.map((dates) => (
        <Row key={dates[0]} gap="xs">
          {dates.map((date) => (
            <View key={date} style={styles.column}>
              {date.startsWith(month) && (
                <DayCell
                  date={date}
                  day={days.find((day) => day.date === date)}
                  isToday={date === today}
                  onPress={() => onSelect(date)}
                />
              )}
            </View>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.xs, padding: SPACING.md },
  column: { flex: 1 },
  weekday: { paddingVertical: SPACING.xs },
  cell: {
    minHeight: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  today: { borderWidth: 2, borderColor: colors.link },
  icon: { height: 14 },
}));
