import type { AppFeature } from '@/app/appFeature';
import { SettingsRow } from './components/SettingsRow';
import { DevicesScreen } from './DevicesScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParamList = {
  Settings: undefined;
  Devices: undefined;
  NotificationSettings: undefined;
};

export const settingsFeature: AppFeature = {
  screens: {
    Settings: { component: SettingsScreen, path: 'settings' },
    Devices: { component: DevicesScreen },
    NotificationSettings: { component: NotificationSettingsScreen },
  },
  meRows: [{ order: 90, Component: SettingsRow }],
};
