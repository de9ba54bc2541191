import { useCalendars } from 'expo-localization';
import { useTranslation } from '@/src/i18n';
import type { AttendanceDay, AttendanceRuleTerms, CheckIn } from '@/src/services/api/generated';
import { addDays } from '@/src/utils/dates';
import { toOrgLocalTime } from './checkInRules';

/** A Monday without a daylight saving change, on which org-local times are formatted. */
const REFERENCE_DATE = '2024-01-01';
const MINUTE_MS = 60_000;

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface AttendanceText {
  /** Formats an org-local `HH:mm` or `HH:mm:ss` without converting it to the phone's zone. */
  formatLocalTime: (time: string) => string;
  formatTimeWithSeconds: (time: string) => string;
  formatWorkHours: (rule: Pick<AttendanceRuleTerms, 'startTime' | 'endTime'>) => string;
  formatWeekday: (isoWeekday: number, style?: 'short' | 'long') => string;
  formatDistance: (distanceM: number) => string;
  formatDuration: (minuteCount: number) => string;
  /** "17 min after 9:00" for a late or early check-in. */
  describeDelay: (checkIn: CheckIn) => string | undefined;
  describeDayType: (day: Pick<AttendanceDay, 'isWorkday' | 'leavePortion'>) => string;
}

export function useAttendanceText(): AttendanceText {
  const { t, formatTime, formatWithOptions, formatNumber } = useTranslation();
  const [{ uses24hourClock }] = useCalendars();

  function formatLocalTime(time: string): string {
    return formatTime(`${REFERENCE_DATE}T${time}`);
  }

  function formatDuration(minuteCount: number): string {
    const values = { hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60 };
    if (values.minutes === 0) return t('attendance.units.hours', values);
    return t(
      values.hours === 0 ? 'attendance.units.minutes' : 'attendance.units.hoursAndMinutes',
      values,
    );
  }

  return {
    formatLocalTime,
    formatDuration,
    formatTimeWithSeconds(time) {
      if (uses24hourClock ?? true) return `${formatLocalTime(time)}:${time.slice(-2)}`;
      return formatWithOptions(`${REFERENCE_DATE}T${time}`, {
        hour: 'numeric',
        minute: '2-digit',
        second: '2-digit',
        hour12: true,
      });
    },
    formatWorkHours: ({ startTime, endTime }) =>
      t(endTime < startTime ? 'attendance.units.overnightHours' : 'attendance.units.workHours', {
        start: formatLocalTime(startTime),
        end: formatLocalTime(endTime),
      }),
    formatWeekday: (isoWeekday, weekday = 'short') =>
      formatWithOptions(addDays(REFERENCE_DATE, isoWeekday - 1), { weekday }),
    formatDistance: (distanceM) =>
      distanceM < 10_000
        ? t('attendance.units.metres', { value: formatNumber(Math.round(distanceM)) })
        : t('attendance.units.kilometres', { value: formatNumber(Math.round(distanceM / 1000)) }),
    describeDelay(checkIn) {
      const { result, at, dueAt } = checkIn;
      if (!dueAt || (result !== 'late' && result !== 'early')) return undefined;

      const dueMs = Date.parse(dueAt);
      return t(`attendance.delay.${result}`, {
        duration: formatDuration(Math.abs(Math.floor((Date.parse(at) - dueMs) / MINUTE_MS))),
        time: formatLocalTime(toOrgLocalTime(dueMs, checkIn)),
      });
    },
    describeDayType: ({ isWorkday, leavePortion }) =>
      t(`attendance.dayTypes.${isWorkday ? (leavePortion ?? 'workday') : 'dayOff'}`),
  };
}
