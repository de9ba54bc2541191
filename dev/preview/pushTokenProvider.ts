import type { PushTokenProvider } from '@/src/services/device/types';
import { getPreviewSetting, isPermissionDenied } from './settings';

const PUSH_TOKEN = `preview-${crypto.randomUUID()}`;

export const browserPushTokenProvider: PushTokenProvider = {
  getPermission: async () => (isPermissionDenied('notifications') ? 'denied' : 'granted'),
  requestToken: async () => (isPermissionDenied('notifications') ? null : PUSH_TOKEN),
  subscribeToTaps(listener) {
    const link = getPreviewSetting('link');
    if (link) listener(link);
    return () => undefined;
  },
  async setBadgeCount(count) {
    document.title = count > 0 ? `(${count}) Teamhall` : 'Teamhall';
  },
  dismissAll: async () => undefined,
};
