import { useWindowDimensions } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '@/src/constants/theme';

/** Whether the phone's text size is too large for two texts to share a line. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE;
}
