import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import { toIsoDate } from '@/src/utils/dates';
import { GUTTER_WIDTH } from './GutterLabel';

export function WeekdayHeader({
  dates,
  onPress,
}: {
  dates: string[];
  onPress: (date: string) => void;
}): ReactElement {
  const styles = useStyles();
  const { formatWithOptions } = useTranslation();

  return (
    <View style={styles.header}>
      {dates.map((date) => {
        const isToday = date === toIsoDate();
        return (
          <Touchable
            key={date}
            aria-label={formatWithOptions(date, { weekday: 'long', month: 'long', day: 'numeric' })}
            onPress={() => onPress(date)}
            style={[styles.day, isToday && styles.today]}
          >
            <Typography
              variant="caption"
              color={isToday ? 'onPrimary' : 'secondaryText'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {formatWithOptions(date, { weekday: 'narrow' })}
            </Typography>
            <Typography
              variant="secondary"
              weight="semibold"
              color={isToday ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {dayjs(date).date()}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    paddingStart: GUTTER_WIDTH,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.fill,
  },
  day: {
    flex: 1,
    alignItems: 'center',
    marginHorizontal: 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  today: { backgroundColor: colors.primary },
}));
