import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { RowGroup, SectionTitle } from '@/src/components/Card';
import { SwitchRow } from '@/src/components/form/SwitchField';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { Notice } from '@/src/components/states/Notice';
import { QueryView } from '@/src/components/states/QueryView';
import { useIsPushDenied } from '@/src/features/notifications/useIsPushDenied';
import { hasHrFeatures } from '@/src/features/orgs/currentOrg';
import {
  saveNotificationSettings,
  useNotificationSettings,
} from '@/src/features/settings/notificationSettings';
import { useTranslation } from '@/src/i18n';
import type { NotificationCategory, NotificationSettings } from '@/src/services/api/generated';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { CategoryIcon } from '../notifications/components/CategoryIcon';
import { TimeRow } from './components/TimeRow';

const CATEGORIES: NotificationCategory[] = [
  'messages',
  'tasks',
  'approvals',
  'news',
  'circles',
  'attendance',
  'wallet',
  'schedule',
  'organization',
  'community',
];

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction } = useFeedback();
  const query = useNotificationSettings();
  const isPushDenied = useIsPushDenied();
  const usesAttendance = useAppSelector((state) => state.orgs.orgs?.some(hasHrFeatures));
  const categories = CATEGORIES.filter((category) => usesAttendance || category !== 'attendance');

  function saveChanges(changes: Partial<NotificationSettings>): void {
    runAction(() => dispatch(saveNotificationSettings(changes)));
  }

  function setCategoryEnabled(category: NotificationCategory, isEnabled: boolean): void {
    const otherCategories = query.data?.mutedCategories.filter((other) => other !== category) ?? [];
    saveChanges({ mutedCategories: isEnabled ? otherCategories : [...otherCategories, category] });
  }

  return (
    <Screen title={t('notifications.title')}>
      <QueryView query={query}>
        {(settings) => (
          <ScrollContent>
            {isPushDenied && (
              <Notice
                tone="warning"
                icon="notifications-off-outline"
                text={t('settings.notifications.denied')}
                action={{ label: t('common.openSettings'), onPress: () => runAction(openSettings) }}
              />
            )}
            <RowGroup>
              <SwitchRow
                icon="eye-outline"
                title={t('settings.notifications.showsMessageText')}
                value={settings.showsMessageText}
                onChange={(showsMessageText) => saveChanges({ showsMessageText })}
              />
              <SwitchRow
                icon="moon-outline"
                title={t('settings.notifications.quietHours')}
                value={settings.hasQuietHours}
                onChange={(hasQuietHours) => saveChanges({ hasQuietHours })}
              />
              {settings.hasQuietHours && (
                <>
                  <TimeRow
                    icon="bed-outline"
                    title={t('settings.notifications.quietStart')}
                    time={settings.quietStartTime}
                    onChange={(quietStartTime) => saveChanges({ quietStartTime })}
                  />
                  <TimeRow
                    icon="sunny-outline"
                    title={t('settings.notifications.quietEnd')}
                    time={settings.quietEndTime}
                    onChange={(quietEndTime) => saveChanges({ quietEndTime })}
                  />
                </>
              )}
            </RowGroup>
            <SectionTitle title={t('settings.notifications.categoriesTitle')} />
            <RowGroup>
              {categories.map((category) => (
                <SwitchRow
                  key={category}
                  leading={<CategoryIcon category={category} size={30} />}
                  title={t(`settings.notifications.categories.${category}`)}
                  value={!settings.mutedCategories.includes(category)}
                  onChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
                />
              ))}
            </RowGroup>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
