import { SECOND_MS } from '@catch/domain/time';
import { createTransport } from 'nodemailer';
import type { Mailer } from '../services';

/** Below the app's 20 s request timeout, so that the admin learns that the mail failed. */
const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export interface SmtpSettings {
  /** smtp://USER:PASSWORD@HOST:PORT, or smtps:// for TLS from the start. */
  smtpUrl: string;
  mailFrom: string;
}

export function createSmtpMailer({ smtpUrl, mailFrom }: SmtpSettings): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      // An address object is not parsed, so `to` cannot become a list of recipients.
      await transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text });
    },
  };
}
