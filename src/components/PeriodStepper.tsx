import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '@/src/constants/theme';
import { useTranslation } from '@/src/i18n';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Typography } from './Typography';

/** The height of `WeekStrip`, so that the header keeps its size when the view changes. */
const MIN_HEIGHT = 58;

interface PeriodStepperProps {
  unit: 'week' | 'month';
  label: string;
  onStep: (offset: -1 | 1) => void;
}

/** A screen's `headerContent`: a period between buttons for the previous and the next one. */
export function PeriodStepper({ unit, label, onStep }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={styles.bar}>
      <IconButton
        icon="chevron-back"
        size={20}
        color="onPrimary"
        label={t(`common.previous.${unit}`)}
        onPress={() => onStep(-1)}
      />
      <Typography
        aria-live="polite"
        weight="semibold"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Typography>
      <IconButton
        icon="chevron-forward"
        size={20}
        color="onPrimary"
        label={t(`common.next.${unit}`)}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: MIN_HEIGHT, justifyContent: 'space-between' },
});
