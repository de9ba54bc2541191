import dayjs, { type ConfigType } from 'dayjs';

/** The `YYYY-MM-DD` date of `value`, or of now, in the phone's time zone. */
export function toIsoDate(value?: ConfigType): string {
  return dayjs(value).format('YYYY-MM-DD');
}

export function addDays(date: string, dayCount: number): string {
  return toIsoDate(dayjs(date).add(dayCount, 'day'));
}

/** Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  const daysSinceMonday = (dayjs(date).day() + 6) % 7;
  return Array.from({ length: 7 }, (_, index) => addDays(date, index - daysSinceMonday));
}
