import { FiraSans_400Regular } from '@expo-google-fonts/fira-sans/400Regular';
import { FiraSans_600SemiBold } from '@expo-google-fonts/fira-sans/600SemiBold';
import { useFonts } from 'expo-font';

import { FONTS } from './theme';

/** True once loading has ended. After a failure, text uses the system typeface. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONTS.regular]: FiraSans_400Regular,
    [FONTS.semibold]: FiraSans_600SemiBold,
  });
  return isLoaded || error !== null;
}
