import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '@/src/constants/theme';

const LargeTextContext = createContext(false);

/** Holds the one subscription to the font scale, which every `Typography` depends on. */
export function LargeTextProvider({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return <LargeTextContext value={fontScale > MAX_BAR_FONT_SCALE}>{children}</LargeTextContext>;
}

/** Whether the phone's text size is too large for two texts to share a line. */
export function useHasLargeText(): boolean {
  return useContext(LargeTextContext);
}
