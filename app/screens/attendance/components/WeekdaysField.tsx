import type { ReactElement } from 'react';
import { FieldFrame, type FieldProps } from '@/src/components/form/FieldFrame';
import { useFormField } from '@/src/components/form/useFormField';
import { Row } from '@/src/components/Layout';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { MAX_BAR_FONT_SCALE, RADII, SIZES } from '@/src/constants/theme';
import { ISO_WEEKDAYS, useAttendanceText } from '@/src/features/attendance/useAttendanceText';
import { createThemedStyles } from '@/src/hooks/useTheme';

/** A form field whose value is a sorted list of ISO weekday numbers. */
export function WeekdaysField({ name, ...frameProps }: FieldProps): ReactElement {
  const styles = useStyles();
  const { formatWeekday } = useAttendanceText();
  const { value: weekdays, setValue } = useFormField<number[]>(name);

  return (
    <FieldFrame {...frameProps}>
      <Row gap="xs">
        {ISO_WEEKDAYS.map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={formatWeekday(weekday, 'long')}
              onPress={() =>
                setValue(
                  isSelected
                    ? weekdays.filter((other) => other !== weekday)
                    : [...weekdays, weekday].sort(),
                )
              }
              style={[styles.weekday, isSelected && styles.selected]}
            >
              <Typography
                variant="caption"
                weight="semibold"
                color={isSelected ? 'onPrimary' : 'secondaryText'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {formatWeekday(weekday)}
              </Typography>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  weekday: {
    flex: 1,
    minHeight: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.primary },
}));
