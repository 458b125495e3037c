import { useWindowDimensions } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '@/ui/theme';

/** Buttons then omit their icons, because a wrapped label takes its height from the readout. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MAX_BAR_FONT_SCALE;
}
