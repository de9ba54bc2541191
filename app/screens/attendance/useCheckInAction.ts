import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import {
  calculateDistanceM,
  isWorseCheckIn,
  predictResult,
  toOrgLocalTime,
} from '@/src/features/attendance/checkInRules';
import { submitCheckIn, type CheckInDraft } from '@/src/features/attendance/checkInWrites';
import { useAttendanceText } from '@/src/features/attendance/useAttendanceText';
import type { CurrentShift } from '@/src/features/attendance/useCurrentShift';
import { selectIsOffline } from '@/src/features/connection/connectionSlice';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import type { Position } from '@/src/services/device/types';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';

interface CheckInAction {
  buildDraft: (
    position: Position,
    input: Pick<CheckInDraft, 'kind' | 'field' | 'note'>,
  ) => CheckInDraft;
  /** Resolves to false when the user declines to replace a better check-in. */
  confirmReplacement: (draft: CheckInDraft) => Promise<boolean>;
  sendDraft: (draft: CheckInDraft) => Promise<void>;
}

export function useCheckInAction(shift: CurrentShift): CheckInAction {
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const { formatLocalTime } = useAttendanceText();
  const { requestConfirmation, showToast } = useFeedback();
  const isOffline = useAppSelector(selectIsOffline);
  const { id: orgId } = useCurrentOrg();
  const { id: userId } = useCurrentUser();

  return {
    buildDraft(position, { kind, field, note }) {
      const { rule, nowMs } = shift;
      const distanceM = calculateDistanceM(rule, position);
      return {
        orgId,
        userId,
        position,
        kind,
        field,
        distanceM,
        note: field ? note : null,
        workDate: shift.date,
        at: new Date(nowMs).toISOString(),
        localTime: toOrgLocalTime(nowMs, shift.dueTimes[kind]),
        radiusM: rule.radiusM,
        result: predictResult(shift, { kind, field, distanceM, timeMs: nowMs }),
      };
    },

    async confirmReplacement({ kind, result, position }) {
      const previous = shift.checkIns[kind];
      const isUnverified = isOffline || position.isMocked;
      if (!previous || !isWorseCheckIn({ result, isUnverified }, previous)) return true;

      return requestConfirmation({
        icon: 'swap-horizontal',
        title: t(`attendance.${kind}.replaceTitle`, { time: formatLocalTime(previous.localTime) }),
        message: t('attendance.checkIn.replaceMessage', {
          previous: t(`attendance.flags.${previous.result}`),
          next: t(
            `attendance.flags.${isUnverified && result === 'normal' ? 'unverified' : result}`,
          ),
        }),
        confirmLabel: t('attendance.checkIn.replace'),
        isDestructive: true,
      });
    },

    async sendDraft(draft) {
      const summaryText = [formatLocalTime(draft.localTime), draft.note]
        .filter(Boolean)
        .join(' · ');
      const checkIn = await dispatch(submitCheckIn(draft, summaryText));
      showToast(
        checkIn
          ? t(`attendance.${checkIn.kind}.done`, { time: formatLocalTime(checkIn.localTime) })
          : t('common.saved.queued'),
      );
    },
  };
}
