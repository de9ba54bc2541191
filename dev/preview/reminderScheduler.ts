import type { ReminderScheduler } from '@/src/services/device/types';
import { isPermissionDenied } from './settings';

/** A longer delay overflows `setTimeout`, which then fires at once. */
const MAX_DELAY_MS = 2 ** 31 - 1;

let timers: number[] = [];
let tapListener: ((link: string) => void) | undefined;

async function clearReminders(): Promise<void> {
  timers.forEach((timer) => window.clearTimeout(timer));
  timers = [];
}

/** Shows a due reminder as a browser dialog, whose OK button stands for a tap. */
export const browserReminderScheduler: ReminderScheduler = {
  clearReminders,
  async setReminders(reminders) {
    await clearReminders();
    if (isPermissionDenied('notifications')) return;

    for (const { title, body, link, timestampMs } of reminders) {
      const delayMs = timestampMs - Date.now();
      if (delayMs <= 0 || delayMs > MAX_DELAY_MS) continue;
      const timer = window.setTimeout(() => {
        if (window.confirm(`${title}\n${body}`)) tapListener?.(link);
      }, delayMs);
      timers.push(timer);
    }
  },
  subscribeToTaps(listener) {
    tapListener = listener;
    return () => {
      tapListener = undefined;
    };
  },
};
