// Keeps the sign-in on a phone in the Keychain or Keystore, out of backups to other devices.
import * as SecureStore from 'expo-secure-store';

const KEY = 'sign-in';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (text: string): Promise<void> => SecureStore.setItemAsync(KEY, text, OPTIONS),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS),
  /** Reports a change made by another window of the app, of which a phone has none. */
  watch: (_listener: () => void): void => {},
};
