import { FiraSans_400Regular } from '@expo-google-fonts/fira-sans/400Regular';
import { FiraSans_600SemiBold } from '@expo-google-fonts/fira-sans/600SemiBold';

/** `text-font` names. `MAP_FONTS` maps them to the bundled font files. */
export const REGULAR_FONT = 'Fira Sans Regular';
export const SEMIBOLD_FONT = 'Fira Sans SemiBold';

export const MAP_FONTS = {
  [REGULAR_FONT]: FiraSans_400Regular,
  [SEMIBOLD_FONT]: FiraSans_600SemiBold,
};
