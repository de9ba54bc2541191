import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import { addDays, listWeekDates } from '@/src/utils/dates';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const SWIPE_DISTANCE = 24;

interface WeekStripProps {
  /** `YYYY-MM-DD` */
  date: string;
  onChange: (date: string) => void;
}

/** A screen's `headerContent`: the seven days of the selected date's week. A swipe changes the week. */
export function WeekStrip({ date: selectedDate, onChange }: WeekStripProps): ReactElement {
  const styles = useStyles();
  const { formatWithOptions } = useTranslation();
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => onChange(addDays(selectedDate, translationX < 0 ? 7 : -7)));

  return (
    <GestureDetector gesture={swipeGesture}>
      <View role="tablist" collapsable={false} style={styles.strip}>
        {listWeekDates(selectedDate).map((date) => {
          const isSelected = date === selectedDate;
          const color = isSelected ? 'headerPillText' : 'onPrimary';
          return (
            <Touchable
              key={date}
              role="tab"
              aria-selected={isSelected}
              aria-label={formatWithOptions(date, {
                weekday: 'long',
                month: 'long',
                day: 'numeric',
              })}
              onPress={() => onChange(date)}
              style={[styles.day, isSelected && styles.selectedDay]}
            >
              <Typography
                variant="caption"
                color={color}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {formatWithOptions(date, { weekday: 'short' })}
              </Typography>
              <Typography
                weight="semibold"
                color={color}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {dayjs(date).date()}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  day: {
    flex: 1,
    maxWidth: 46,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: RADII.card,
  },
  selectedDay: { backgroundColor: colors.headerPill },
}));
