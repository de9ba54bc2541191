import { createContext } from 'react';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import type { AppLink } from './links';

/** A link that waits until the app can open it. It outlasts signing in and switching orgs. */
export interface PendingLinkState {
  pendingLink: AppLink | null;
  openLink: (link: string) => void;
  clearPendingLink: () => void;
}

export const PendingLinkContext = createContext<PendingLinkState | null>(null);

export function usePendingLink(): PendingLinkState {
  return useRequiredContext(PendingLinkContext, 'PendingLinkContext');
}
