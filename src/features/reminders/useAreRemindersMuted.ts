import { useNotificationSettings } from '../settings/notificationSettings';

export function useAreRemindersMuted(): boolean {
  return useNotificationSettings().data?.mutedCategories.includes('schedule') ?? false;
}
