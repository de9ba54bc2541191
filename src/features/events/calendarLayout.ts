import dayjs, { type ConfigType } from 'dayjs';
import { toIsoDate } from '@/src/utils/dates';
import {
  getDateRange,
  getLocalRange,
  isOverlapping,
  type EventTime,
  type TimeRange,
} from './eventTime';

export const MINUTES_PER_DAY = 24 * 60;
/** A shorter event is drawn this long, so that its title fits. */
const MIN_BLOCK_MINUTES = 30;
export const MORNING_HOUR = 8;

/** Wall-clock minutes since midnight. */
interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

interface EventBlockLayout<Item> extends MinuteRange {
  event: Item;
  columnIndex: number;
  columnCount: number;
}

export function getMinuteOfDay(time: ConfigType): number {
  const localTime = dayjs(time);
  return localTime.hour() * 60 + localTime.minute();
}

export function clipToDate({ startAt, endAt }: TimeRange, date: string): MinuteRange {
  const day = getDateRange(date);
  return {
    startMinute: startAt <= day.startAt ? 0 : getMinuteOfDay(startAt),
    endMinute: endAt >= day.endAt ? MINUTES_PER_DAY : getMinuteOfDay(endAt),
  };
}

/** All-day events and those of 24 hours or more go in the all-day row instead of the grid. */
export function isDayLong({ startAt, endAt, allDay }: EventTime): boolean {
  return allDay !== null || dayjs(endAt).diff(startAt, 'minute') >= MINUTES_PER_DAY;
}

/** Lists the events that overlap `range`, by start, and the longer one first. */
export function listEventsInRange<Item extends EventTime>(
  events: Item[],
  range: TimeRange,
): Item[] {
  return events
    .map((event) => ({ event, ...getLocalRange(event) }))
    .filter((localRange) => isOverlapping(localRange, range))
    .sort(
      (first, second) =>
        Date.parse(first.startAt) - Date.parse(second.startAt) ||
        Date.parse(second.endAt) - Date.parse(first.endAt),
    )
    .map(({ event }) => event);
}

/** Each event takes the first free column. Events that overlap, even indirectly, share the width. */
export function computeDayLayout<Item extends EventTime>(
  events: Item[],
  date: string,
): EventBlockLayout<Item>[] {
  const clusters: Omit<EventBlockLayout<Item>, 'columnCount'>[][] = [];
  const timedEvents = events.filter((event) => !isDayLong(event));

  for (const event of listEventsInRange(timedEvents, getDateRange(date))) {
    const minutes = clipToDate(event, date);
    const startMinute = Math.min(minutes.startMinute, MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
    const endMinute = Math.max(minutes.endMinute, startMinute + MIN_BLOCK_MINUTES);
    const usedIndexes = (clusters.at(-1) ?? [])
      .filter((block) => block.endMinute > startMinute)
      .map((block) => block.columnIndex);
    if (usedIndexes.length === 0) clusters.push([]);

    let columnIndex = 0;
    while (usedIndexes.includes(columnIndex)) columnIndex += 1;
    clusters.at(-1)?.push({ event, startMinute, endMinute, columnIndex });
  }

  return clusters.flatMap((blocks) => {
    const columnCount = Math.max(...blocks.map((block) => block.columnIndex)) + 1;
    return blocks.map((block) => ({ ...block, columnCount }));
  });
}

/**
 * The hour that a grid of `dates` must show when it opens: that of its earliest event. A grid of
 * today alone skips the time before `nowMs`.
 */
export function getFocusHour(events: EventTime[], dates: string[], nowMs: number): number {
  const isToday = dates.every((date) => date === toIsoDate(nowMs));
  const fromMinute = isToday ? getMinuteOfDay(nowMs) : 0;
  const startMinutes = dates
    .flatMap((date) => computeDayLayout(events, date))
    .filter(({ endMinute }) => endMinute > fromMinute)
    .map(({ startMinute }) => Math.max(startMinute, fromMinute));

  if (startMinutes.length > 0) return Math.floor(Math.min(...startMinutes) / 60);
  return isToday ? dayjs(nowMs).hour() : MORNING_HOUR;
}
