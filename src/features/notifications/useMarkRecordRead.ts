import { useEffect } from 'react';
import { useServices } from '@/src/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { useCurrentOrg } from '../orgs/currentOrg';
import { markNotificationRead, useNotificationList, useUnreadNotificationCount } from './inbox';

/** Marks the entries of the inbox's first page that link to `path`, one at a time, while it is visible. */
export function useMarkRecordRead(path: string | undefined): void {
  const dispatch = useAppDispatch();
  const { reportError } = useServices().device.crashReporter;
  const recordLink = `/orgs/${useCurrentOrg().id}/${path}`;
  const isVisible = useAppSelector(
    (state) => state.connection.isAppActive && !state.appLock.isLocked,
  );
  const isEnabled = useUnreadNotificationCount() > 0 && isVisible && path !== undefined;
  const { data: notifications } = useNotificationList({ skip: !isEnabled });
  const unreadId = notifications?.find(
    ({ isRead, link }) => !isRead && link.split('?')[0] === recordLink,
  )?.id;

  useEffect(() => {
    if (isEnabled && unreadId) dispatch(markNotificationRead(unreadId)).catch(reportError);
  }, [isEnabled, unreadId, dispatch, reportError]);
}
