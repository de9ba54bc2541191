import { useSyncExternalStore } from 'react';
import { useMarkRecordRead } from '@/src/features/notifications/useMarkRecordRead';
import { buildRoutePath } from './linkRoutes';
import { navigationRef } from './navigationRef';
import type { ScreenDefinitions } from './types';

function subscribeToNavigation(listener: () => void): () => void {
  return navigationRef.addListener('state', listener);
}

/** Marks the inbox entries about the record on screen as read, however the user reached it. */
export function InboxReadMarker({ screens }: { screens: ScreenDefinitions }): null {
  const path = useSyncExternalStore(subscribeToNavigation, () => {
    const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
    return route && buildRoutePath(screens, route);
  });
  useMarkRecordRead(path);
  return null;
}
