import { createContext } from 'react';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import type { SessionManager } from './sessionManager';

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}
