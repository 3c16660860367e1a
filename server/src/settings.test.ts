import { expect, test } from 'vitest';
import { readSettings } from './settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://catch@localhost/catch',
  AUTH_SECRET: '0123456789abcdef0123456789abcdef',
  SMTP_URL: 'smtps://mail.example.org',
  MAIL_FROM: 'Catch <catch@example.org>',
  PUBLIC_URL: 'https://catch.example.org/',
};

test('by default the server listens on loopback and trusts only a local proxy', () => {
  expect(readSettings(REQUIRED_SETTINGS)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustProxy: 'loopback',
  });
});

test('PUBLIC_URL loses its trailing slash', () => {
  expect(readSettings(REQUIRED_SETTINGS).publicUrl).toBe('https://catch.example.org');
});

test.each(Object.keys(REQUIRED_SETTINGS))('a missing %s is named', (name) => {
  expect(() => readSettings({ ...REQUIRED_SETTINGS, [name]: '' })).toThrow(`${name} is not set.`);
});

test.each([
  ['AUTH_SECRET', '0123456789abcdef0123456789abcde'],
  ['DATABASE_URL', 'localhost/catch'],
  ['SMTP_URL', 'mail.example.org:25'],
  ['MAIL_FROM', 'Catch'],
  ['PUBLIC_URL', 'https://example.org/catch'],
  ['PORT', '65536'],
  ['TRUST_PROXY', 'true'],
  ['RATE_LIMIT_FACTOR', '0'],
])('%s=%s is refused in one line', (name, value) => {
  expect(() => readSettings({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(
    new RegExp(`^${name} must be .*$`),
  );
});
