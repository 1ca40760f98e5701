// The bundled typefaces, imported per weight so that the other weights stay out of the app.
import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { SourceSans3_700Bold } from '@expo-google-fonts/source-sans-3/700Bold';
import { loadAsync } from 'expo-font';

import { FONT } from './tokens';

export function loadTypefaces(): Promise<void> {
  return loadAsync({
    [FONT.title]: PlayfairDisplay_700Bold,
    [FONT.regular]: SourceSans3_400Regular,
    [FONT.semibold]: SourceSans3_600SemiBold,
    [FONT.bold]: SourceSans3_700Bold,
  });
}
