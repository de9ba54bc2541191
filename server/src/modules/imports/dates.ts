import { DateTime, Info } from 'luxon';
import type { DateOrder } from './schemas.js';

const MIN_YEAR = 1900;
const MAX_YEAR = 2099;
/** A two-digit year from this value up is in the 20th century. */
const CENTURY_PIVOT = 50;
const MONTH_NAMES = Info.months('long', { locale: 'en' }).map((name) => name.toLowerCase());
const TIME_SUFFIX = /(?:t| )\d{1,2}:\d{2}.*$/;
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_SUFFIX = /(?<=\d)(?:st|nd|rd|th)\b/;

const PART_INDEXES: Record<DateOrder, { year: number; month: number; day: number }> = {
  dayFirst: { day: 0, month: 1, year: 2 },
  monthFirst: { month: 0, day: 1, year: 2 },
  yearFirst: { year: 0, month: 1, day: 2 },
};

function splitDate(text: string): string[] {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(ORDINAL_SUFFIX, '')
    .replace(/^(\d{4})(\d{2})(\d{2})?$/, '$1-$2-$3')
    .split(/[\s\p{Pd}/.,年月日号份]+/u)
    .filter((part) => part !== '');
}

/** Returns 0 unless `part` is an English month name or its abbreviation. */
function parseMonthName(part = ''): number {
  return part.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(part)) + 1;
}

function isFullYear(part = ''): boolean {
  return /^\d{4}$/.test(part);
}

function buildDate(yearPart = '', monthPart = '', dayPart = ''): string | undefined {
  const month = parseMonthName(monthPart) || monthPart;
  if (!/^(\d{2}|\d{4})-\d{1,2}-\d{1,2}$/.test(`${yearPart}-${month}-${dayPart}`)) return undefined;

  let year = Number(yearPart);
  if (!isFullYear(yearPart)) year += year < CENTURY_PIVOT ? 2000 : 1900;
  if (year < MIN_YEAR || year > MAX_YEAR) return undefined;
  return DateTime.utc(year, Number(month), Number(dayPart)).toISODate() ?? undefined;
}

/** A leading four-digit year or a month name fixes the order, whatever the rest of the file uses. */
function findExplicitOrder([first, second]: string[]): DateOrder | undefined {
  if (isFullYear(first)) return 'yearFirst';
  if (parseMonthName(first)) return 'monthFirst';
  return parseMonthName(second) ? 'dayFirst' : undefined;
}

/** Returns `YYYY-MM-DD`, or undefined unless `text` is a date in `order`. */
export function parseDate(text: string, order: DateOrder): string | undefined {
  const parts = splitDate(text);
  if (parts.length !== 3) return undefined;

  const { year, month, day } = PART_INDEXES[findExplicitOrder(parts) ?? order];
  return buildDate(parts[year], parts[month], parts[day]);
}

/** Returns `YYYY-MM`, or undefined unless `text` is a month or a date in `order`. */
export function parseMonth(text: string, order: DateOrder): string | undefined {
  // A spreadsheet program shortens the number 2027.10 to 2027.1, so it is January or October.
  if (/^\d{4}\.1$/.test(text)) return undefined;

  const parts = splitDate(text);
  if (parts.length !== 2) return parseDate(text, order)?.slice(0, 7);

  const [yearPart, monthPart] = isFullYear(parts[0]) ? parts : parts.toReversed();
  if (!isFullYear(yearPart) && !parseMonthName(monthPart)) return undefined;
  return buildDate(yearPart, monthPart, '1')?.slice(0, 7);
}
