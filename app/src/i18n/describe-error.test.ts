import { ClientError } from '@catch/client/errors';
import { expect, test } from 'vitest';
import { createI18n } from './create-i18n';
import { describeError } from './describe-error';

const { t } = createI18n();

test("a captive portal's reply suggests checking airtime or the Wi-Fi sign-in", () => {
  const error = new ClientError('foreign_reply', 'GET /sync answered 302.');
  expect(describeError(error, t)).toMatch(/airtime.*Wi-Fi sign-in/);
});

test('a failed connection suggests checking the date, which can break a TLS handshake', () => {
  const error = new ClientError('network', 'GET /sync got no reply.');
  expect(describeError(error, t)).toMatch(/phone's date/);
});
