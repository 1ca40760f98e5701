// Where a phone finds the backend: the EXPO_PUBLIC_API_URL setting, fixed when the app is built.
import Constants from 'expo-constants';

const DEFAULT_PORT = 3000;

export function apiAddress(): string {
  const setting = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
  if (__DEV__) return setting || `http://${bundlerHost()}:${DEFAULT_PORT}`;
  if (!setting?.startsWith('https://')) {
    throw new Error('This build has no secure server address: EXPO_PUBLIC_API_URL must be https.');
  }
  return setting;
}

/** In development the backend normally runs on the computer that serves the bundle. */
function bundlerHost(): string {
  return Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
}
