import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Notice } from '@/src/components/states/Notice';
import { useIsPushDenied } from '@/src/features/notifications/useIsPushDenied';
import { useAreRemindersMuted } from '@/src/features/reminders/useAreRemindersMuted';
import { useTranslation } from '@/src/i18n';

/** Explains why a reminder will not appear on this phone, when that is so. */
export function ReminderNotice(): ReactElement | null {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const isDenied = useIsPushDenied();
  const isMuted = useAreRemindersMuted();
  if (!isDenied && !isMuted) return null;

  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      text={t(isDenied ? 'reminders.denied' : 'reminders.muted')}
      action={{
        label: t('settings.title'),
        onPress: () =>
          isDenied ? runAction(openSettings) : navigation.navigate('NotificationSettings'),
      }}
    />
  );
}
