import { afterEach, expect, test, vi } from 'vitest';

import createConfig from '../../app.config';

afterEach(() => vi.unstubAllEnvs());

test.each([undefined, 'http://192.168.1.20:4000'])('a release refuses the API address %s', (apiUrl) => {
  vi.stubEnv('NODE_ENV', 'production');
  vi.stubEnv('EXPO_PUBLIC_API_URL', apiUrl);

  expect(createConfig).toThrow('EXPO_PUBLIC_API_URL');
});

test('KEYLOOM_READ_SMS=false omits the SMS permission', () => {
  vi.stubEnv('KEYLOOM_READ_SMS', 'false');

  expect(createConfig().android?.permissions).toEqual(['android.permission.READ_CONTACTS']);
});

test('an unknown KEYLOOM_READ_SMS value is refused', () => {
  vi.stubEnv('KEYLOOM_READ_SMS', 'no');

  expect(createConfig).toThrow('KEYLOOM_READ_SMS must be "true" or "false", received "no"');
});

test("KEYLOOM_APP_LINKS=true claims the backend's theme links", () => {
  vi.stubEnv('KEYLOOM_APP_LINKS', 'true');
  vi.stubEnv('EXPO_PUBLIC_API_URL', 'https://Example.com/keyloom/');

  expect(createConfig()).toMatchObject({
    android: {
      intentFilters: [
        { autoVerify: true, data: { scheme: 'https', host: 'example.com', pathPrefix: '/keyloom/s/' } },
      ],
    },
    ios: { associatedDomains: ['applinks:example.com'] },
  });
});

test('a build needs no Associated Domains capability by default', () => {
  vi.stubEnv('EXPO_PUBLIC_API_URL', 'https://api.example.com');

  expect(createConfig().ios?.associatedDomains).toBeUndefined();
});
