import { createContext } from 'react';
import type { SessionServices } from '@/src/services/sessionServices';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<SessionServices | null>(null);

export function useServices(): SessionServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
