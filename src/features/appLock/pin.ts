import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { DeviceServices } from '@/src/services/device/types';
import type { AppThunk } from '@/src/store/types';
import { generateId } from '@/src/utils/ids';
import { appLockChanged, type LockSettings } from './appLockSlice';

export const PIN_LENGTH = 6;

const LOCK_KEY = 'app-lock';
const FREE_ATTEMPT_COUNT = 4;
const BASE_DELAY_MS = 30_000;
const DEFAULT_SETTINGS: LockSettings = { usesBiometrics: false, timeoutSeconds: 60 };

interface LockRecord {
  salt: string;
  verifier: string;
  failureCount: number;
  retryAtMs: number;
  settings: LockSettings;
}

function computeVerifier(salt: string, pin: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${pin}`);
}

function calculateDelayMs(failureCount: number): number {
  const delayedFailureCount = failureCount - FREE_ATTEMPT_COUNT;
  return delayedFailureCount > 0 ? BASE_DELAY_MS * 2 ** (delayedFailureCount - 1) : 0;
}

export async function loadLockRecord({
  credentialStore,
}: DeviceServices): Promise<LockRecord | null> {
  return JSON.parse((await credentialStore.getItem(LOCK_KEY)) ?? 'null');
}

function saveLockRecord(record: LockRecord): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    await device.credentialStore.setItem(LOCK_KEY, JSON.stringify(record));
    dispatch(appLockChanged({ settings: record.settings, retryAtMs: record.retryAtMs }));
  };
}

export async function deleteLockRecord(device: DeviceServices): Promise<void> {
  await device.credentialStore.removeItem(LOCK_KEY);
  await device.setSnapshotHidden(false);
}

export function setPin(pin: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const salt = generateId();
    const settings = getState().appLock.settings ?? DEFAULT_SETTINGS;
    const verifier = await computeVerifier(salt, pin);
    await dispatch(saveLockRecord({ salt, verifier, failureCount: 0, retryAtMs: 0, settings }));
    await device.setSnapshotHidden(true);
  };
}

export function disableLock(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    await deleteLockRecord(device);
    dispatch(appLockChanged({ settings: null }));
  };
}

export function updateLockSettings(changes: Partial<LockSettings>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    const record = await loadLockRecord(device);
    if (!record) return;
    await dispatch(saveLockRecord({ ...record, settings: { ...record.settings, ...changes } }));
  };
}

export function verifyPin(pin: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { device }) => {
    const record = await loadLockRecord(device);
    if (!record || Date.now() < record.retryAtMs) return false;

    const isCorrect = (await computeVerifier(record.salt, pin)) === record.verifier;
    const failureCount = isCorrect ? 0 : record.failureCount + 1;
    const delayMs = calculateDelayMs(failureCount);
    // Stored before the result is revealed, so that killing the app cannot undo a failure.
    await dispatch(
      saveLockRecord({
        ...record,
        failureCount,
        retryAtMs: delayMs > 0 ? Date.now() + delayMs : 0,
      }),
    );
    return isCorrect;
  };
}
