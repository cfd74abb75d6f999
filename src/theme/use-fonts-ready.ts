import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';

import { fontFamilies } from '@/theme/tokens';

/** Also true after a load error, so that the app opens with the system font. */
export function useFontsReady(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.body]: Nunito_600SemiBold,
    [fontFamilies.strong]: Nunito_700Bold,
    [fontFamilies.heavy]: Nunito_800ExtraBold,
    [fontFamilies.notes]: Literata_400Regular,
    ...Feather.font,
  });
  return isLoaded || error !== null;
}
