import { AppState } from 'react-native';
import type { SessionProcess } from '@/src/store/types';
import { appLockChanged } from './appLockSlice';
import { loadLockRecord } from './pin';

/** A phone that was left with a picker open must lock in the end too. */
const SYSTEM_ACTIVITY_GRACE_MS = 15 * 60_000;

/** Locks at start and on return from the background. */
export const startAppLock: SessionProcess = async ({
  dispatch,
  getState,
  services,
  addCleanup,
}) => {
  const record = await loadLockRecord(services.device);
  if (record) {
    dispatch(
      appLockChanged({ settings: record.settings, retryAtMs: record.retryAtMs, isLocked: true }),
    );
    await services.device.setSnapshotHidden(true);
  }

  let unlockedPeriod: { startMs: number; durationMs: number } | null = null;
  const subscription = AppState.addEventListener('change', (appState) => {
    const { settings, isSystemActivityOpen } = getState().appLock;
    if (appState === 'background' && settings) {
      const graceMs = isSystemActivityOpen ? SYSTEM_ACTIVITY_GRACE_MS : 0;
      unlockedPeriod ??= {
        startMs: Date.now(),
        durationMs: settings.timeoutSeconds * 1000 + graceMs,
      };
    }
    if (appState !== 'active' || !unlockedPeriod) return;

    // A negative time means that the phone's clock was set back.
    const elapsedMs = Date.now() - unlockedPeriod.startMs;
    if (elapsedMs < 0 || elapsedMs >= unlockedPeriod.durationMs) {
      dispatch(appLockChanged({ isLocked: true }));
    }
    unlockedPeriod = null;
  });
  addCleanup(() => subscription.remove());
};
