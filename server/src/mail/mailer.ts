import { createTransport, type SendMailOptions } from 'nodemailer';
import type { Config } from '../config';

const SMTP_TIMEOUT_MS = 30_000;

export interface Mailer {
  /** Rejects unless the SMTP server accepted every recipient. */
  sendMail(message: SendMailOptions): Promise<void>;
}

export function createSmtpMailer(config: Config): Mailer {
  const transport = createTransport(
    {
      url: config.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: config.MAIL_FROM, disableFileAccess: true, disableUrlAccess: true },
  );
  return {
    async sendMail(message) {
      const { rejected } = await transport.sendMail(message);
      if (rejected.length > 0) {
        throw new Error(`SMTP server rejected recipients: ${rejected.join(', ')}`);
      }
    },
  };
}
