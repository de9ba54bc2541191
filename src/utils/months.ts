import dayjs from 'dayjs';

const MONTH_FORMAT = 'YYYY-MM';

/** The `YYYY-MM` month of now, in the phone's time zone. */
export function getCurrentMonth(): string {
  return dayjs().format(MONTH_FORMAT);
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs(month).add(monthCount, 'month').format(MONTH_FORMAT);
}
