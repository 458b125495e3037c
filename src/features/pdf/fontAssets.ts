import { FiraSans_400Regular } from '@expo-google-fonts/fira-sans/400Regular';
import { FiraSans_600SemiBold } from '@expo-google-fonts/fira-sans/600SemiBold';
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansSC_400Regular } from '@expo-google-fonts/noto-sans-sc/400Regular';
import { NotoSansThai_400Regular } from '@expo-google-fonts/noto-sans-thai/400Regular';

import type { FontName } from '@/reports/pdf/buildDocument';

/** References to bundled files. A file is read only when a PDF needs it. */
export const FONT_ASSETS: Record<FontName, number | string> = {
  regular: FiraSans_400Regular,
  bold: FiraSans_600SemiBold,
  arabic: NotoSansArabic_400Regular,
  chinese: NotoSansSC_400Regular,
  devanagari: NotoSansDevanagari_400Regular,
  thai: NotoSansThai_400Regular,
};
