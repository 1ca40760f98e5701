// The app's identity, permissions and native settings, for Expo.
import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Furniture Workshop',
  slug: 'furniture-workshop',
  version: '0.1.0',
  orientation: 'portrait',
  web: { bundler: 'metro', output: 'single' },
  experiments: { baseUrl: '/app' },
};

export default config;
