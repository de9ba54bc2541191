import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The home indicator's height, or 0 inside a tab, where the tab bar already clears it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(TabBarLayoutContext) === undefined ? bottom : 0;
}
