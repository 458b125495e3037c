import { useWindowDimensions } from 'react-native';

import { MAX_BAR_FONT_SCALE } from './theme';

/** Buttons then omit their icons, because a wrapped label takes its height from the readout. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MAX_BAR_FONT_SCALE;
}

/** Below this window height, in dp, full-size numerals leave too little room for the dial. */
const MIN_FULL_SIZE_HEIGHT = 700;

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
}
