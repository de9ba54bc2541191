import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/src/components/IconButton';
import { Row } from '@/src/components/Layout';
import { Typography } from '@/src/components/Typography';
import { MAX_BAR_FONT_SCALE } from '@/src/constants/theme';
import { useTranslation } from '@/src/i18n';
import { addDays, listWeekDates } from '@/src/utils/dates';

/** The height of `WeekStrip`, so that the header keeps its size when the view changes. */
const MIN_HEIGHT = 58;

export function WeekSwitcher({
  date,
  onChange,
}: {
  date: string;
  onChange: (date: string) => void;
}): ReactElement {
  const { t, formatWithOptions } = useTranslation();
  const [monday = date] = listWeekDates(date);
  const bounds = [monday, addDays(monday, 6)].map((bound) =>
    formatWithOptions(bound, { month: 'short', day: 'numeric' }),
  );

  return (
    <Row style={styles.bar}>
      <IconButton
        icon="chevron-back"
        size={20}
        color="onPrimary"
        label={t('events.previousWeek')}
        onPress={() => onChange(addDays(date, -7))}
      />
      <Typography weight="semibold" color="onPrimary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {bounds.join(' – ')}
      </Typography>
      <IconButton
        icon="chevron-forward"
        size={20}
        color="onPrimary"
        label={t('events.nextWeek')}
        onPress={() => onChange(addDays(date, 7))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { minHeight: MIN_HEIGHT, justifyContent: 'center' } });
