import { createContext, type ReactNode } from 'react';

/** Parts of every screen that depend on features, which the shared components cannot import. */
export interface ScreenSlots {
  banner?: ReactNode;
  accessDenied?: ReactNode;
}

export const ScreenSlotsContext = createContext<ScreenSlots>({});
