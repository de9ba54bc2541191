import { useEffect, useState } from 'react';
import { useServices } from '@/src/hooks/useServices';
import type { LocationProvider, Position, Unsubscribe } from '@/src/services/device/types';
import { useAppSelector } from '@/src/store/hooks';

const FIRST_POSITION_TIMEOUT_MS = 20_000;
const MAX_POSITION_AGE_MS = 60_000;

export type PositionProblem = 'denied' | 'approximate' | 'disabled' | 'stale';

/** Has neither field while the first position is awaited. */
export interface PositionState {
  position?: Position;
  problem?: PositionProblem;
}

function subscribeToPosition(
  provider: LocationProvider,
  listener: (state: PositionState) => void,
  reportError: (error: unknown) => void,
): Unsubscribe {
  let isSubscribed = true;
  let staleTimer: ReturnType<typeof setTimeout> | undefined;
  let previousTimestampMs = Infinity;

  function publishState(state: PositionState, staleAfterMs?: number): void {
    if (!isSubscribed) return;
    clearTimeout(staleTimer);
    if (staleAfterMs) staleTimer = setTimeout(() => listener({ problem: 'stale' }), staleAfterMs);
    listener(state);
  }

  function handlePosition(position: Position): void {
    // The first position may come from the system's cache. One that is newer than its predecessor
    // is live, even if the phone's clock disagrees with the satellite time in its timestamp.
    const isLive = position.timestampMs > previousTimestampMs;
    const ageMs = isLive ? 0 : Math.max(Date.now() - position.timestampMs, 0);
    previousTimestampMs = position.timestampMs;
    if (ageMs < MAX_POSITION_AGE_MS) publishState({ position }, MAX_POSITION_AGE_MS - ageMs);
  }

  async function startWatching(): Promise<Unsubscribe | void> {
    let access = await provider.getAccess();
    if (access === 'undetermined') access = await provider.requestAccess();
    if (access !== 'granted') {
      return publishState({ problem: access === 'undetermined' ? 'denied' : access });
    }

    publishState({}, FIRST_POSITION_TIMEOUT_MS);
    return provider.watchPosition(handlePosition);
  }

  const watch = startWatching().catch((error: unknown) => {
    reportError(error);
    publishState({ problem: 'stale' });
  });
  return () => {
    publishState({});
    isSubscribed = false;
    void watch.then((stopWatching) => stopWatching?.());
  };
}

/** Watches the position in the foreground. Access is checked again on each return to the app. */
export function usePosition(isEnabled: boolean): PositionState {
  const { locationProvider, crashReporter } = useServices().device;
  const isAppActive = useAppSelector((state) => state.connection.isAppActive);
  const [state, setState] = useState<PositionState>({});

  useEffect(() => {
    if (isEnabled && isAppActive) {
      return subscribeToPosition(locationProvider, setState, crashReporter.reportError);
    }
  }, [isEnabled, isAppActive, locationProvider, crashReporter]);
  return state;
}
