import type { AddressInfo } from 'node:net';
import type { Mail } from '@catch/server/services';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type MailInbox = Awaited<ReturnType<typeof startMailInbox>>;

/** Starts an SMTP server on a loopback port that keeps what it receives. */
export async function startMailInbox() {
  const messages: Mail[] = [];
  /** Mail to these addresses is refused, as by a server that is down or over its quota. */
  const refusedAddresses = new Set<string>();

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      callback(refusedAddresses.has(address) ? new Error('Mailbox unavailable') : undefined);
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        messages.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        callback();
      }, callback);
    },
  });
  await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  const { port } = smtpServer.server.address() as AddressInfo;

  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    messages,
    refusedAddresses,
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
