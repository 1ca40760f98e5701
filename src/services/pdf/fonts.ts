// The font files that documents embed. The app bundles them already for its screens.
import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';

import { FAMILIES } from '@core/documents/paper';

export const DOCUMENT_FONTS = [
  { family: FAMILIES.display, weight: 'bold', asset: PlayfairDisplay_700Bold },
  { family: FAMILIES.body, weight: 'normal', asset: SourceSans3_400Regular },
  { family: FAMILIES.body, weight: 'bold', asset: SourceSans3_600SemiBold },
] as const;
