import dayjs from 'dayjs';
import { getFractionDigitCount } from '@/src/utils/money';
import type { Translate } from './translator';

/** An ISO timestamp, a `YYYY-MM-DD` date or a Date. It is shown in the phone's time zone. */
type DateInput = string | Date;

export interface Formatters {
  formatWithOptions: (value: DateInput, options: Intl.DateTimeFormatOptions) => string;
  /** "9:38" */
  formatTime: (value: DateInput) => string;
  /** "9:00", or "9 AM" on a 12-hour clock. */
  formatHour: (value: DateInput) => string;
  /** "Jan 12", with the year when it is not the current one. */
  formatDate: (value: DateInput) => string;
  /** "Today", "Yesterday", "Tomorrow" or the date. */
  formatDay: (value: DateInput) => string;
  /** "Today, 8:52" */
  formatDateTime: (value: DateInput) => string;
  /** "January 2027" */
  formatMonth: (value: DateInput) => string;
  /** The time today, then "Yesterday", the weekday within a week, and the date after that. */
  formatRecentTime: (value: DateInput) => string;
  formatNumber: (value: number) => string;
  formatMoney: (amountCents: number, currencyCode: string) => string;
  formatFileSize: (byteCount: number) => string;
}

const RELATIVE_DAY_KEYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

function countDaysFromToday(value: DateInput): number {
  return dayjs(value).startOf('day').diff(dayjs().startOf('day'), 'day');
}

export function createFormatters(
  locale: string,
  uses24HourClock: boolean,
  t: Translate,
): Formatters {
  // Constructing a format is slow on Hermes, and list rows use the same few repeatedly.
  const dateFormats = new Map<string, Intl.DateTimeFormat>();
  const moneyFormats = new Map<string, Intl.NumberFormat>();
  const numberFormat = new Intl.NumberFormat(locale);

  function formatWithOptions(value: DateInput, options: Intl.DateTimeFormatOptions): string {
    const cacheKey = JSON.stringify(options);
    const format = dateFormats.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
    dateFormats.set(cacheKey, format);
    return format.format(dayjs(value).toDate());
  }

  function formatTime(value: DateInput): string {
    if (uses24HourClock) return dayjs(value).format('H:mm');
    return formatWithOptions(value, { hour: 'numeric', minute: '2-digit', hour12: true });
  }

  function formatDate(value: DateInput): string {
    const year = dayjs(value).isSame(dayjs(), 'year') ? undefined : 'numeric';
    return formatWithOptions(value, { month: 'short', day: 'numeric', year });
  }

  function formatDay(value: DateInput): string {
    const key = RELATIVE_DAY_KEYS[countDaysFromToday(value) + 1];
    return key ? t(key) : formatDate(value);
  }

  function formatRecentTime(value: DateInput): string {
    const dayOffset = countDaysFromToday(value);
    if (dayOffset === 0) return formatTime(value);
    if (dayOffset < -1 && dayOffset > -7) return formatWithOptions(value, { weekday: 'short' });
    return formatDay(value);
  }

  function formatMoney(amountCents: number, currencyCode: string): string {
    const digitCount = getFractionDigitCount(currencyCode);
    const format =
      moneyFormats.get(currencyCode) ??
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency: currencyCode,
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      });
    moneyFormats.set(currencyCode, format);
    return format.format(amountCents / 10 ** digitCount);
  }

  function formatFileSize(byteCount: number): string {
    const kilobytes = byteCount / 1024;
    if (kilobytes < 1) return `${byteCount} B`;
    if (kilobytes < 1000) return `${Math.round(kilobytes)} KB`;
    return `${numberFormat.format(Math.round(kilobytes / 102.4) / 10)} MB`;
  }

  return {
    formatWithOptions,
    formatTime,
    formatHour: (value) =>
      uses24HourClock
        ? formatTime(value)
        : formatWithOptions(value, { hour: 'numeric', hour12: true }),
    formatDate,
    formatDay,
    formatDateTime: (value) =>
      t('common.dayAndTime', { day: formatDay(value), time: formatTime(value) }),
    formatMonth: (value) => formatWithOptions(value, { month: 'long', year: 'numeric' }),
    formatRecentTime,
    formatNumber: (value) => numberFormat.format(value),
    formatMoney,
    formatFileSize,
  };
}
