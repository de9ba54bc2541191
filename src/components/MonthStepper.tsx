import type { ReactElement } from 'react';
import { RADII, SPACING } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import { addMonths } from '@/src/utils/months';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

interface MonthStepperProps {
  /** `YYYY-MM` */
  month: string;
  onChange: (month: string) => void;
}

/** A screen's `headerContent`: the month between buttons for the previous and the next one. */
export function MonthStepper({ month, onChange }: MonthStepperProps): ReactElement {
  const styles = useStyles();
  const { t, formatMonth } = useTranslation();
  return (
    <Row style={styles.bar}>
      <IconButton
        icon="chevron-back"
        size={20}
        color="onPrimary"
        label={t('amount.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Column isFlexible>
        <Typography aria-live="polite" weight="semibold" color="onPrimary" isCentered>
          {formatMonth(month)}
        </Typography>
      </Column>
      <IconButton
        icon="chevron-forward"
        size={20}
        color="onPrimary"
        label={t('amount.nextMonth')}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    margin: SPACING.xs,
    marginTop: SPACING.sm,
    borderWidth: 1.5,
    borderRadius: RADII.card,
    borderColor: colors.highlight,
  },
}));
