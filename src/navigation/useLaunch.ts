// Starts the app behind the splash screen, and says which screens the user may see.
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { restoreScheme } from '@/theme';
import { loadTypefaces } from '@/theme/fonts';

export type Stage = 'starting' | 'sign_in' | 'profile_setup' | 'working';

void SplashScreen.preventAutoHideAsync();

export function useLaunch(): Stage {
  const [dressed, setDressed] = useState(false);

  useEffect(() => {
    // A typeface that fails to load leaves the system's in its place.
    void Promise.allSettled([loadTypefaces(), restoreScheme()]).then(() => setDressed(true));
  }, []);

  useEffect(() => {
    if (dressed) SplashScreen.hide();
  }, [dressed]);

  return dressed ? 'working' : 'starting';
}
