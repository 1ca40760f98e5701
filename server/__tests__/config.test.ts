// Which mode the settings choose, and that a bad or missing one is named.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../config';
import { PRODUCTION } from './support/testServer';

const DATABASE_URL = 'postgres://127.0.0.1/furniture';

test('the settings choose the mode and where it listens', () => {
  const place = (env, flags?) => {
    const { mode, host, port } = readConfig(env, flags);
    return `${mode} ${host}:${port}`;
  };
  assert.equal(place({ PORT: '' }), 'local 127.0.0.1:3000');
  assert.equal(place({ HOST: '0.0.0.0', PORT: '0' }), 'local 127.0.0.1:0');
  assert.equal(place({ DATABASE_URL }, { local: true }), 'local 127.0.0.1:3000');
  assert.equal(place({}, { lan: true }), 'lan 0.0.0.0:3000');
  assert.equal(place(PRODUCTION), 'production 127.0.0.1:3000');
  assert.equal(place({ ...PRODUCTION, DATABASE_URL, HOST: '::' }), 'production :::3000');
});

for (const [env, flags, message] of [
  [{ PUBLIC_URL: PRODUCTION.PUBLIC_URL }, {}, /^SMTP_URL is missing/],
  [{ DATABASE_URL }, {}, /^PUBLIC_URL is missing/],
  [{ ...PRODUCTION, PUBLIC_URL: 'http://app.example.com' }, {}, /^PUBLIC_URL must be an https/],
  [{ ...PRODUCTION, PUBLIC_URL: 'app.example.com' }, {}, /^PUBLIC_URL must be an https/],
  [{ ...PRODUCTION, PUBLIC_URL: 'https://example.com/app' }, {}, /^PUBLIC_URL must have no path/],
  [{ ...PRODUCTION, SMTP_URL: 'mail.example.com' }, {}, /^SMTP_URL must be/],
  [PRODUCTION, { local: true }, /leave out --lan and --local/],
  [{ PORT: '80a' }, {}, /^PORT must be/],
  [{ DELIVERY_FEE_MINOR: '25.00' }, {}, /^DELIVERY_FEE_MINOR must be a whole number/],
  [{ SUPPLIER_TOKEN: 'short' }, {}, /^SUPPLIER_TOKEN must have/],
  [{ ANDROID_PACKAGE: 'com.example.app' }, {}, /ANDROID_CERT_SHA256 together/],
]) {
  test(`start-up stops with ${message} for ${JSON.stringify(env)}`, () => {
    assert.throws(() => readConfig(env, flags), { message });
  });
}
