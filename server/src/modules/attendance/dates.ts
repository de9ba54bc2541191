import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import { z } from 'zod';
import { DAY_MS } from '../../clock.js';
import type { MemberContext } from '../../context.js';

export const dateSchema = z.iso
  .date()
  .refine((date) => date.startsWith('2'), 'Expected a year from 2000 to 2999');
export const monthSchema = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Expected YYYY-MM');

/** Every member's shifts need the same few conversions, and each takes about 0.1 ms. */
const localTimeCache = new LRUCache<string, number>({ max: 10_000 });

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
  const localTime = `${date}T${time}`;
  const cacheKey = `${localTime} ${zone}`;
  const timeMs = localTimeCache.get(cacheKey) ?? DateTime.fromISO(localTime, { zone }).toMillis();
  localTimeCache.set(cacheKey, timeMs);
  return timeMs;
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
  return new Date(date).getUTCDay() || 7;
}

export function getMonthRange(month: string): DateRange {
  const lastDay = DateTime.fromISO(month, { zone: 'utc' }).endOf('month');
  return { startDate: `${month}-01`, endDate: lastDay.toFormat('yyyy-MM-dd') };
}
