import { expect, test } from 'vitest';
import { normaliseServerUrl } from './server-url';

test.each([
  [' HTTPS://Catch.Example.org:443/ ', 'https://catch.example.org'],
  ['https://example.org:8443/Fisheries/', 'https://example.org:8443/Fisheries'],
])('%s is spelled %s', (text, expected) => {
  expect(normaliseServerUrl(text, false)).toBe(expected);
});

test.each([
  '',
  'catch.example.org',
  'ftp://example.org',
  'https://catch.example.org@other.example',
  'https://example.org/?code=1',
])('"%s" is not a server address', (text) => {
  expect(() => normaliseServerUrl(text, true)).toThrow(
    expect.objectContaining({ code: 'server_url_invalid' }),
  );
});
