import type { ReactElement } from 'react';
import { useTranslation } from '@/src/i18n';
import { addMonths } from '@/src/utils/months';
import { PeriodStepper } from './PeriodStepper';

interface MonthStepperProps {
  /** `YYYY-MM` */
  month: string;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, onChange }: MonthStepperProps): ReactElement {
  const { formatMonth } = useTranslation();
  return (
    <PeriodStepper
      unit="month"
      label={formatMonth(month)}
      onStep={(offset) => onChange(addMonths(month, offset))}
    />
  );
}
