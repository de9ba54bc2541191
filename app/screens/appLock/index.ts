import type { AppFeature } from '@/app/appFeature';
import { startAppLock } from '@/src/features/appLock/appLockProcess';
import { deleteLockRecord } from '@/src/features/appLock/pin';
import { AppLockSettingsScreen } from './AppLockSettingsScreen';
import { PinScreen } from './PinScreen';

export type AppLockParamList = {
  AppLockSettings: undefined;
  Pin: { purpose: 'set' | 'disable' | 'enableBiometrics' };
};

export const appLockFeature: AppFeature = {
  screens: { AppLockSettings: { component: AppLockSettingsScreen }, Pin: { component: PinScreen } },
  sessionProcesses: [startAppLock],
  onSignOut: deleteLockRecord,
};
