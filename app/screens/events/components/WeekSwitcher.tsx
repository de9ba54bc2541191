import type { ReactElement } from 'react';
import { PeriodStepper } from '@/src/components/PeriodStepper';
import { useTranslation } from '@/src/i18n';
import { addDays, listWeekDates } from '@/src/utils/dates';

interface WeekSwitcherProps {
  date: string;
  onChange: (date: string) => void;
}

export function WeekSwitcher({ date, onChange }: WeekSwitcherProps): ReactElement {
  const { formatWithOptions } = useTranslation();
  const [monday = date] = listWeekDates(date);
  const bounds = [monday, addDays(monday, 6)].map((bound) =>
    formatWithOptions(bound, { month: 'short', day: 'numeric' }),
  );
  return (
    <PeriodStepper
      unit="week"
      label={bounds.join(' – ')}
      onStep={(offset) => onChange(addDays(date, offset * 7))}
    />
  );
}
