// The chosen theme, remembered on this device across accounts.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { PALETTES, type Palette, type Scheme } from './palettes';

const KEY = 'scheme.v1';

const useChoice = create<{ scheme: Scheme }>(() => ({ scheme: 'dark' }));

export function useColors(): Palette {
  return useChoice((choice) => PALETTES[choice.scheme]);
}

/** Applies at once; rejects if the choice could not be kept for the next launch. */
export function chooseScheme(scheme: Scheme): Promise<void> {
  useChoice.setState({ scheme });
  return AsyncStorage.setItem(KEY, scheme);
}

/** Unreadable storage means the default theme, never a failed launch. */
export async function restoreScheme(): Promise<void> {
  const stored = await AsyncStorage.getItem(KEY).catch(() => null);
  useChoice.setState({ scheme: stored === 'light' ? 'light' : 'dark' });
}
