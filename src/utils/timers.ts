export interface CoalescedCall {
  schedule(): void;
  cancel(): void;
}

/** Runs `callback` once, `delayMs` after the first of any number of `schedule` calls. */
export function createCoalescedCall(callback: () => void, delayMs: number): CoalescedCall {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    schedule() {
      timer ??= setTimeout(() => {
        timer = undefined;
        callback();
      }, delayMs);
    },
    cancel() {
      clearTimeout(timer);
      timer = undefined;
    },
  };
}

export function waitForTimeout(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
