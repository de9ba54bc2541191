import type { AppFeature } from '@/app/appFeature';
import { PushSetup } from '@/src/features/notifications/PushSetup';
import { InboxButton } from './components/InboxButton';
import { NotificationsScreen } from './NotificationsScreen';

export type NotificationsParamList = { Notifications: undefined };

export const notificationsFeature: AppFeature = {
  screens: { Notifications: { component: NotificationsScreen } },
  rootWidgets: [{ order: 10, Component: PushSetup }],
  headerButtons: [{ order: 20, Component: InboxButton }],
};
