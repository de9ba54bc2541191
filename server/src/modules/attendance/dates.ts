import { DateTime } from 'luxon';
import { z } from 'zod';
import { DAY_MS } from '../../clock.js';
import type { MemberContext } from '../../context.js';

export const dateSchema = z.iso
  .date()
  .refine((date) => date.startsWith('2'), 'Expected a year from 2000 to 2999');
export const monthSchema = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Expected YYYY-MM');

/** Both dates are `YYYY-MM-DD` and inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function toTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function toLocalDate(timeMs: number, zone: string): string {
  return DateTime.fromMillis(timeMs, { zone }).toFormat('yyyy-MM-dd');
}

export function toLocalTime(timeMs: number, zone: string): string {
  return DateTime.fromMillis(timeMs, { zone }).toFormat('HH:mm:ss');
}

/** Returns epoch milliseconds. */
export function parseLocalTime(date: string, time: string, zone: string): number {
  return DateTime.fromISO(`${date}T${time}`, { zone }).toMillis();
}

export function getToday({ clock, org }: MemberContext): string {
  return toLocalDate(clock.now().getTime(), org.timeZone);
}

export function addDays(date: string, dayCount: number): string {
  return toTimestamp(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

export function countDates({ startDate, endDate }: DateRange): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
}

export function listDates(range: DateRange): string[] {
  return Array.from({ length: countDates(range) }, (_, index) => addDays(range.startDate, index));
}

export function getIsoWeekday(date: string): number {
  return DateTime.fromISO(date, { zone: 'utc' }).weekday;
}

export function getMonthRange(month: string): DateRange {
  const lastDay = DateTime.fromISO(month, { zone: 'utc' }).endOf('month');
  return { startDate: `${month}-01`, endDate: lastDay.toFormat('yyyy-MM-dd') };
}
