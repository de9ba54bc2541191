import type { SessionProcess } from '@/src/store/types';
import { createCoalescedCall } from '@/src/utils/timers';
import { refreshTags } from '../connection/invalidation';
import { CHECK_IN_RESOURCE } from './checkInWrites';

const REFRESH_DELAY_MS = 3000;

/** An admin gets an event per check-in, so their reports refresh at most once per delay. */
export const startReportRefresh: SessionProcess = ({ dispatch, services, addCleanup }) => {
  const refresh = createCoalescedCall(
    () => void dispatch(refreshTags(['attendance'])),
    REFRESH_DELAY_MS,
  );
  addCleanup(refresh.cancel);
  addCleanup(
    services.realtime.subscribe('resource:changed', ({ resource }) => {
      if (resource === CHECK_IN_RESOURCE) refresh.schedule();
    }),
  );
};
