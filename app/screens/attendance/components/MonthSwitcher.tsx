import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { IconButton } from '@/src/components/IconButton';
import { Column, Row } from '@/src/components/Layout';
import { Typography } from '@/src/components/Typography';
import { MAX_BAR_FONT_SCALE } from '@/src/constants/theme';
import { useTranslation } from '@/src/i18n';

interface MonthSwitcherProps {
  /** `YYYY-MM` */
  month: string;
  onChange: (month: string) => void;
}

/** A screen's `headerContent`. */
export function MonthSwitcher({ month, onChange }: MonthSwitcherProps): ReactElement {
  const { t, formatMonth } = useTranslation();

  function addMonths(monthCount: number): void {
    onChange(dayjs(month).add(monthCount, 'month').format('YYYY-MM'));
  }

  return (
    <Row>
      <IconButton
        icon="chevron-back"
        color="onPrimary"
        label={t('attendance.calendar.previousMonth')}
        onPress={() => addMonths(-1)}
      />
      <Column isFlexible>
        <Typography
          variant="title"
          color="onPrimary"
          isCentered
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {formatMonth(month)}
        </Typography>
      </Column>
      <IconButton
        icon="chevron-forward"
        color="onPrimary"
        label={t('attendance.calendar.nextMonth')}
        onPress={() => addMonths(1)}
      />
    </Row>
  );
}
