// The app's identity, permissions and native settings, for Expo.
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

import { version } from './package.json';

const appId = process.env.APP_ID ?? 'com.example.furnitureworkshop';
const passkeyDomain = process.env.PASSKEY_DOMAIN;
const backgroundColor = '#1C1410';

const photosPermission = 'Choose photos of your work for proposals and your portfolio.';
const cameraPermission = 'Photograph a site or finished furniture for a project.';
const savePhotosPermission = 'Save a drawing to your photo library.';

/** Android caps AsyncStorage at 6 MB unless told otherwise, and it holds every record. */
const STORAGE_MB = 512;

function withRoomyStorage(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_MB),
    );
    return gradle;
  });
}

export default withRoomyStorage({
  name: 'Furniture Workshop',
  slug: 'furniture-workshop',
  version,
  orientation: 'portrait',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    userInterfaceStyle: 'automatic',
    associatedDomains: passkeyDomain ? [`webcredentials:${passkeyDomain}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor },
    // The records on the device are a copy of the server's; a restored queue would replay old edits.
    allowBackup: false,
    permissions: ['CAMERA'],
    // Asked for by the template and by libraries, for features that the app does not have.
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_MEDIA_VISUAL_USER_SELECTED'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor }],
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission: false }],
    ['expo-media-library', { photosPermission, savePhotosPermission, granularPermissions: [] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
  ],
});
