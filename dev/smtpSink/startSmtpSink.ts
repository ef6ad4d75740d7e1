import { once } from 'node:events';
import { serve } from '@hono/node-server';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createMailboxApp } from './mailboxApp';
import { openMessageStore } from './messageStore';

/** Mail to this domain is refused, to show a failed delivery. */
const REFUSED_MAIL_DOMAIN = 'refused.example';

const HOST = '127.0.0.1';

export interface SmtpSink {
  smtpUrl: string;
  mailboxUrl: string;
  close(): void;
}

/** Starts an SMTP server that forwards nothing, and a web page that shows what it received. */
export async function startSmtpSink(options: {
  smtpPort: number;
  mailboxPort: number;
  dataDirectory: string;
}): Promise<SmtpSink> {
  const { smtpPort, mailboxPort, dataDirectory } = options;
  const store = await openMessageStore(dataDirectory);
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, callback) =>
      callback(
        address.endsWith(`@${REFUSED_MAIL_DOMAIN}`) ? new Error('Mailbox unavailable') : null,
      ),
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream)
        .then(mail => store.addMessage(mail, recipients))
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', error => console.warn(`SMTP sink: ${error.message}`));
  const { fetch } = createMailboxApp(store.messages);
  const mailboxServer = serve({
    fetch,
    hostname: HOST,
    port: mailboxPort,
    overrideGlobalObjects: false,
  });
  await Promise.all([
    once(smtpServer.listen(smtpPort, HOST), 'listening'),
    once(mailboxServer, 'listening'),
  ]);

  return {
    smtpUrl: `smtp://${HOST}:${smtpPort}`,
    mailboxUrl: `http://${HOST}:${mailboxPort}`,
    close() {
      smtpServer.close();
      mailboxServer.close();
    },
  };
}
