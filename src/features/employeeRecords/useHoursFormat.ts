import { useTranslation } from '@/src/i18n';

/** Returns a function that formats a duration of training, such as "1.5 hours". */
export function useHoursFormat(): (hours: number) => string {
  const { t, formatNumber } = useTranslation();
  return (hours) => t('records.training.hourCount', { count: hours, hours: formatNumber(hours) });
}
