import { InstrumentSerif_400Regular } from '@expo-google-fonts/instrument-serif/400Regular';
import { InstrumentSerif_400Regular_Italic } from '@expo-google-fonts/instrument-serif/400Regular_Italic';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';

import { fontFamilies } from '@/theme/typography';

/** Returns true once loading has settled. After a load error, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, loadError] = useFonts({
    [fontFamilies.serif]: InstrumentSerif_400Regular,
    [fontFamilies.serifItalic]: InstrumentSerif_400Regular_Italic,
    [fontFamilies.regular]: Inter_400Regular,
    [fontFamilies.medium]: Inter_500Medium,
    [fontFamilies.semiBold]: Inter_600SemiBold,
  });
  return isLoaded || loadError !== null;
}
