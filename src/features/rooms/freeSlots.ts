import dayjs from 'dayjs';
import { getDateRange, MINUTE_MS, type TimeRange } from '../events/eventTime';

const FIRST_OFFERED_HOUR = 8;
const MIN_SLOT_MS = 15 * MINUTE_MS;

/** The part of `date` in which slots are offered: from the morning, or from now, to midnight. */
export function getBookableRange(date: string, nowMs: number): TimeRange {
  const roundedNowMs = Math.floor(nowMs / MIN_SLOT_MS) * MIN_SLOT_MS;
  const startMs = Math.max(dayjs(date).hour(FIRST_OFFERED_HOUR).valueOf(), roundedNowMs);
  return { startAt: new Date(startMs).toISOString(), endAt: getDateRange(date).endAt };
}

/** Lists the gaps of at least 15 minutes that `bookings`, sorted by start, leave in `range`. */
export function listFreeSlots(bookings: TimeRange[], range: TimeRange): TimeRange[] {
  const gaps: TimeRange[] = [];
  let { startAt } = range;
  for (const booking of bookings.filter((candidate) => candidate.startAt < range.endAt)) {
    gaps.push({ startAt, endAt: booking.startAt });
    if (booking.endAt > startAt) startAt = booking.endAt;
  }
  gaps.push({ startAt, endAt: range.endAt });
  return gaps.filter((gap) => dayjs(gap.endAt).diff(gap.startAt) >= MIN_SLOT_MS);
}

/** Keeps a `range` that lies in `slot`. Any other starts with the slot and is cut to fit. */
export function fitRangeToSlot({ startAt, endAt }: TimeRange, slot: TimeRange): TimeRange {
  if (startAt >= slot.startAt && endAt <= slot.endAt) return { startAt, endAt };

  const movedEndAt = dayjs(slot.startAt)
    .add(dayjs(endAt).diff(startAt), 'millisecond')
    .toISOString();
  return { startAt: slot.startAt, endAt: movedEndAt < slot.endAt ? movedEndAt : slot.endAt };
}
