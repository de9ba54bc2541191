import { useCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import { useSetPushTokenMutation, useUpdateProfileMutation } from '@/src/services/api/generated';
import { useAppSelector } from '@/src/store/hooks';
import type { RootState } from '@/src/store/types';
import { selectUnreadCounts } from '../chat/useConversations';
import { selectIsOnline } from '../connection/connectionSlice';
import { useIsPushDenied } from './useIsPushDenied';

function selectTotalUnreadCount(state: RootState): number {
  return Object.values(selectUnreadCounts(state)).reduce((total, count) => total + count, 0);
}

/** Keeps the server's push token, language and time zone, and the app icon's badge, current. */
export function PushSetup(): null {
  const { pushTokenProvider, platform, crashReporter } = useServices().device;
  const { t, language } = useTranslation();
  const [{ timeZone }] = useCalendars();
  const isPushDenied = useIsPushDenied();
  const isOnline = useAppSelector(selectIsOnline);
  const unreadCount = useAppSelector(selectTotalUnreadCount);
  const [setPushToken] = useSetPushTokenMutation();
  const [updateProfile] = useUpdateProfileMutation();

  // Repeated on every connect, which also retries a failure and picks up a rotated token.
  useEffect(() => {
    if (!isOnline) return;
    void updateProfile({ body: { language, timeZone: timeZone ?? undefined } });
  }, [isOnline, language, timeZone, updateProfile]);

  useEffect(() => {
    if (!isOnline || isPushDenied) return;
    pushTokenProvider
      .requestToken(t('notifications.title'))
      .then((pushToken) =>
        pushToken ? setPushToken({ body: { pushToken, platform } }) : undefined,
      )
      .catch(crashReporter.reportError);
  }, [isOnline, isPushDenied, t, platform, pushTokenProvider, crashReporter, setPushToken]);

  useEffect(() => {
    pushTokenProvider.setBadgeCount(unreadCount).catch(crashReporter.reportError);
  }, [unreadCount, pushTokenProvider, crashReporter]);

  return null;
}
