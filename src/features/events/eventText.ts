import dayjs from 'dayjs';
import type { Localization } from '@/src/i18n';
import type { EventSummary } from '@/src/services/api/generated';
import { isDayLong, MINUTES_PER_DAY } from './calendarLayout';
import type { EventTime, TimeRange } from './eventTime';

/** "11:00–12:00" */
export function formatTimeRange(
  { formatTime }: Localization,
  { startAt, endAt }: TimeRange,
): string {
  return `${formatTime(startAt)}–${formatTime(endAt)}`;
}

/** "Today, 11:00–12:00", "Jan 12, all day" or "Jan 12 – Jan 14". */
export function describeEventTime(
  localization: Localization,
  time: EventTime,
  formatDay = localization.formatDay,
): string {
  const { t, formatTime } = localization;
  const { startAt, endAt, allDay } = time;
  if (allDay) {
    return allDay.startDate === allDay.endDate
      ? t('events.allDayOn', { day: formatDay(allDay.startDate) })
      : `${formatDay(allDay.startDate)} – ${formatDay(allDay.endDate)}`;
  }
  if (!isDayLong(time)) {
    return t('common.dayAndTime', {
      day: formatDay(startAt),
      time: formatTimeRange(localization, time),
    });
  }
  return [startAt, endAt]
    .map((bound) => t('common.dayAndTime', { day: formatDay(bound), time: formatTime(bound) }))
    .join(' – ');
}

/** "11:00–12:00 · Room A" */
export function appendLocation(timeText: string, { roomName, location }: EventSummary): string {
  return [timeText, roomName ?? location].filter(Boolean).join(' · ');
}

/** The first web address in `location`, such as that of a video call. */
export function findLocationUrl(location: string | null): string | undefined {
  return location?.match(/https?:\/\/[!-~]*[\w/=]/i)?.[0];
}

export function describeReminder(
  { t, formatTime }: Localization,
  minutes: number | null,
  isAllDay: boolean,
): string {
  if (minutes === null) return t('reminders.none');
  if (minutes === 0) return t('reminders.atStart');

  const dayCount = Math.ceil(minutes / MINUTES_PER_DAY);
  if (isAllDay) {
    const time = dayjs()
      .startOf('day')
      .minute(dayCount * MINUTES_PER_DAY - minutes);
    return t('common.dayAndTime', {
      day: t('reminders.daysBefore', { count: dayCount }),
      time: formatTime(time.toDate()),
    });
  }
  if (minutes % MINUTES_PER_DAY === 0) return t('reminders.daysBefore', { count: dayCount });
  if (minutes % 60 === 0) return t('reminders.hoursBefore', { count: minutes / 60 });
  return t('reminders.minutesBefore', { count: minutes });
}
