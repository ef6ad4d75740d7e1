import type { ServerEnvironment } from './serverProcess';

/** The addresses and configuration of a running server with its SMTP sink. */
export interface Backend {
  apiUrl: string;
  mailboxUrl: string;
  environment: ServerEnvironment;
}

export function describeBackend(options: {
  databaseUrl: string;
  host: string;
  apiPort: number;
  previewPort: number;
  smtpUrl: string;
  mailboxUrl: string;
}): Backend {
  return {
    apiUrl: `http://127.0.0.1:${options.apiPort}`,
    mailboxUrl: options.mailboxUrl,
    environment: {
      DATABASE_URL: options.databaseUrl,
      HOST: options.host,
      PORT: String(options.apiPort),
      PUBLIC_URL: `http://localhost:${options.previewPort}`,
      SECRET_KEY: 'triplicate-development-key-that-protects-nothing',
      SMTP_URL: options.smtpUrl,
      MAIL_FROM: 'Triplicate <forms@northfield.example>',
      // Lets a webhook or FTP target point at a receiver on this computer.
      DELIVERY_ALLOWED_HOSTS: '127.0.0.1,localhost',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    },
  };
}
