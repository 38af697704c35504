import { expect, test } from 'vitest';

import { createTestBackend } from '../../test-support/test-backend';

const ANDROID_PATH = '/.well-known/assetlinks.json';
const APPLE_PATH = '/.well-known/apple-app-site-association';
const FINGERPRINT = Array(32).fill('AB').join(':');
const UNSIGNED_APP = { applicationId: 'com.example.keys', androidCertificateFingerprints: [] };

test("Android's file names the package and its certificates", async () => {
  const appLinks = { ...UNSIGNED_APP, androidCertificateFingerprints: [FINGERPRINT] };

  const response = await createTestBackend({ settings: { appLinks } }).app.inject(ANDROID_PATH);

  expect(response.json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.example.keys',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});

test("Apple's file claims only the theme links under the public address", async () => {
  const appLinks = { ...UNSIGNED_APP, appleTeamId: 'ABCDE12345' };
  const { app } = createTestBackend({ settings: { appLinks, publicUrl: 'https://example.com/keyloom' } });

  const response = await app.inject(APPLE_PATH);

  expect(response.json().applinks.details).toEqual([
    { appIDs: ['ABCDE12345.com.example.keys'], components: [{ '/': '/keyloom/s/*' }] },
  ]);
});

test.each([ANDROID_PATH, APPLE_PATH])('%s is a 404 without its setting', async (path) => {
  const { app } = createTestBackend({ settings: { appLinks: UNSIGNED_APP } });

  expect((await app.inject(path)).statusCode).toBe(404);
});
