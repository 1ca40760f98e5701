// What an install brings, and what the phone apps ask of their users.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

test('an install brings only the server’s libraries', () => {
  // `expo prebuild` moves expo, react and react-native into this list. Move them back.
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  assert.deepEqual(Object.keys(dependencies), [
    '@electric-sql/pglite',
    '@fastify/compress',
    '@fastify/cors',
    '@fastify/helmet',
    '@fastify/multipart',
    '@fastify/rate-limit',
    '@fastify/static',
    '@fastify/swagger',
    '@simplewebauthn/server',
    'csv-parse',
    'dinero.js',
    'drizzle-orm',
    'fastify',
    'fastify-type-provider-zod',
    'fraction.js',
    'nodemailer',
    'pg',
    'sharp',
    'uuid',
    'zod',
  ]);
});

test('the phone apps ask only for what they use', () => {
  const printed = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { ios, android } = JSON.parse(printed)._internal.modResults;

  const iosUses = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(iosUses.sort(), [
    'NSCameraUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);

  const androidUses = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(androidUses.sort(), [
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);

  const storage = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  assert.equal(storage.value, '512');
});
