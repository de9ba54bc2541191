import { isRefusal, toApiError } from '@/src/services/api/apiError';
import { api, type CheckIn } from '@/src/services/api/generated';
import type { Position } from '@/src/services/device/types';
import type { AppThunk } from '@/src/store/types';
import { generateId } from '@/src/utils/ids';
import { selectIsOffline } from '../connection/connectionSlice';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';

export const CHECK_IN_RESOURCE = 'check-ins';

/** What the phone measured and predicted. The server replaces the prediction. */
export interface CheckInDraft extends Pick<
  CheckIn,
  | 'orgId'
  | 'userId'
  | 'workDate'
  | 'kind'
  | 'at'
  | 'localTime'
  | 'distanceM'
  | 'radiusM'
  | 'field'
  | 'note'
  | 'result'
> {
  position: Position;
}

/**
 * Resolves to the stored check-in, or to null when it was queued. The first attempt bypasses the
 * outbox, which might send it much later without `capturedAt`.
 */
export function submitCheckIn(
  { position, ...draft }: CheckInDraft,
  summaryText: string,
): AppThunk<Promise<CheckIn | null>> {
  return async (dispatch, getState) => {
    const { orgId, kind, field, note, at } = draft;
    const { lat, lng, accuracyM, isMocked } = position;
    const body = { id: generateId(), kind, field, note, lat, lng, accuracyM, isMocked };

    if (!selectIsOffline(getState())) {
      try {
        const checkIn = await dispatch(
          api.endpoints.createCheckIn.initiate({ orgId, body }, { track: false }),
        ).unwrap();
        await dispatch(api.util.getRunningQueryThunk('getCheckInStatus', { orgId }));
        return checkIn;
      } catch (error) {
        if (isRefusal(toApiError(error))) throw error;
      }
    }

    const pendingCheckIn: CheckIn = {
      ...draft,
      ...body,
      receivedAt: at,
      dueAt: null,
      isOffline: true,
      isUnverified: true,
      isSuperseded: false,
      acceptedBy: null,
      requestId: null,
      canAccept: false,
    };
    await dispatch(
      submitWrite(
        api.endpoints.createCheckIn,
        { orgId, body: { ...body, capturedAt: at } },
        {
          summary: { titleKey: `attendance.${kind}.action`, text: summaryText },
          change: {
            resource: CHECK_IN_RESOURCE,
            recordId: body.id,
            type: 'create',
            fields: pendingCheckIn,
          },
        },
      ),
    );
    return null;
  };
}

export function acceptCheckIn(
  { orgId, id }: CheckIn,
  memberName: string,
): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.acceptCheckIn,
    { orgId, checkInId: id },
    {
      summary: { titleKey: 'attendance.day.accept', text: memberName },
      change: {
        resource: CHECK_IN_RESOURCE,
        recordId: id,
        type: 'update',
        fields: { isUnverified: false, canAccept: false },
      },
    },
  );
}
