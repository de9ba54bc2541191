import type { Localization } from '@/src/i18n';
import { toApiError } from '@/src/services/api/apiError';
import { describeEventTime } from '../events/eventText';
import type { TimeRange } from '../events/eventTime';

export interface RoomConflict extends TimeRange {
  roomName: string;
  /** When the room is next free for as long: a timestamp, or a date for an all-day event. */
  nextStart: string | undefined;
  freeRoomIds: string[];
}

export function parseRoomConflict(error: unknown): RoomConflict | undefined {
  const { code, params } = toApiError(error);
  if (code !== 'room_conflict' || !params) return undefined;
  return {
    roomName: String(params.roomName),
    startAt: String(params.startAt),
    endAt: String(params.endAt),
    nextStart: params.nextStart?.toString(),
    freeRoomIds: String(params.freeRoomIds).split(','),
  };
}

export function describeRoomConflict(localization: Localization, conflict: RoomConflict): string {
  const time = describeEventTime(
    localization,
    { ...conflict, allDay: null },
    localization.formatDate,
  );
  return localization.t('rooms.conflict.message', { name: conflict.roomName, time });
}
