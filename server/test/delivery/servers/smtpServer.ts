import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback. It refuses the addresses in `refusedAddresses`. */
export async function startSmtpServer() {
  const messages: (ParsedMail & { recipients: string[] })[] = [];
  const refusedAddresses = new Set<string>();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, callback) =>
      callback(refusedAddresses.has(address) ? new Error('No such mailbox') : null),
    async onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      messages.push({ ...(await simpleParser(stream)), recipients });
      callback();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    refusedAddresses,
    getMessagesTo: (address: string) =>
      messages.filter(message => message.recipients.includes(address)),
    close: () => new Promise<void>(resolve => server.close(resolve)),
  };
}
