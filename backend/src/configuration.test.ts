import { expect, test } from 'vitest';

import { parseConfiguration } from './configuration';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://keyloom@database.example.com/keyloom',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Keyloom <no-reply@example.com>',
  PUBLIC_URL: 'https://api.example.com/',
};

test('the defaults bind loopback and trust no proxy', () => {
  expect(parseConfiguration({ ...ENVIRONMENT, HOST: '', PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    settings: { publicUrl: 'https://api.example.com', moderatorEmails: [], trustedProxies: [] },
  });
});

test('moderator emails are normalized', () => {
  const { settings } = parseConfiguration({
    ...ENVIRONMENT,
    MODERATOR_EMAILS: ' A@Example.com, b@example.com,',
  });

  expect(settings.moderatorEmails).toEqual(['a@example.com', 'b@example.com']);
});

test('one error names every missing variable', () => {
  expect(() => parseConfiguration({})).toThrow(/DATABASE_URL[^]*SMTP_URL[^]*MAIL_FROM[^]*PUBLIC_URL/);
});

test.each([
  ['DATABASE_URL', 'mysql://database.example.com'],
  ['SMTP_URL', 'mail.example.com'],
  ['MAIL_FROM', 'Keyloom'],
  ['PUBLIC_URL', 'api.example.com'],
  ['PORT', '70000'],
  ['MODERATOR_EMAILS', 'moderator'],
  ['TRUSTED_PROXIES', '*'],
  ['KEYLOOM_ANDROID_FINGERPRINTS', '14:6D:E9'],
  ['KEYLOOM_APPLE_TEAM_ID', 'Example Inc.'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parseConfiguration({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

test('the error omits the value, which may hold a password', () => {
  expect(() => parseConfiguration({ ...ENVIRONMENT, SMTP_URL: 'http://user:secret@example.com' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('secret') }),
  );
});
