// Starts the app behind the splash screen, and says which screens the user may see.
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { preloadDocuments } from '@/services/pdf';
import { useRecords } from '@/stores/records';
import { startSession, useSession } from '@/stores/session';
import { restoreScheme } from '@/theme';
import { loadTypefaces } from '@/theme/fonts';

export type Stage = 'starting' | 'sign_in' | 'profile_setup' | 'working';

void SplashScreen.preventAutoHideAsync();

export function useLaunch(): Stage {
  const [dressed, setDressed] = useState(false);
  const phase = useSession((session) => session.phase);
  const hasProfile = useRecords((records) => records.profile !== null);
  const ready = dressed && phase !== 'starting';

  useEffect(() => {
    void startSession();
    // A typeface that fails to load leaves the system's in its place.
    void Promise.allSettled([loadTypefaces(), restoreScheme()]).then(() => setDressed(true));
  }, []);

  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    // Fetched now, so that documents can be made in a browser that goes offline later.
    void preloadDocuments();
  }, [ready]);

  if (!ready) return 'starting';
  if (phase === 'signed_out') return 'sign_in';
  return hasProfile ? 'working' : 'profile_setup';
}
