import * as Linking from 'expo-linking';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { parseLink, type AppLink } from '@/src/features/links/links';
import { PendingLinkContext } from '@/src/features/links/usePendingLink';
import type { DeviceServices } from '@/src/services/device/types';

interface PendingLinkProviderProps {
  device: DeviceServices;
  children: ReactNode;
}

/** Collects deep links and tapped pushes and reminders, including the one that started the app. */
export function PendingLinkProvider({
  device: { pushTokenProvider, reminderScheduler },
  children,
}: PendingLinkProviderProps): ReactElement {
  const [pendingLink, setPendingLink] = useState<AppLink | null>(null);
  const openLink = useCallback(
    (link: string) => setPendingLink((previous) => parseLink(link) ?? previous),
    [],
  );
  const clearPendingLink = useCallback(() => setPendingLink(null), []);

  useEffect(() => pushTokenProvider.subscribeToTaps(openLink), [pushTokenProvider, openLink]);
  useEffect(() => reminderScheduler.subscribeToTaps(openLink), [reminderScheduler, openLink]);
  useEffect(() => {
    void Linking.getInitialURL().then((url) => url && openLink(url));
    const subscription = Linking.addEventListener('url', ({ url }) => openLink(url));
    return () => subscription.remove();
  }, [openLink]);

  const state = useMemo(
    () => ({ pendingLink, openLink, clearPendingLink }),
    [pendingLink, openLink, clearPendingLink],
  );
  return <PendingLinkContext value={state}>{children}</PendingLinkContext>;
}
