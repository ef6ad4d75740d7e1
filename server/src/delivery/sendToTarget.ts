import addressparser from 'nodemailer/lib/addressparser';
import type { Dependencies } from '../dependencies';
import { DeliveryError } from './DeliveryError';
import { createDriveConnection } from './oauth/driveConnection';
import { decryptSecrets } from './secretEncryption';
import { sendToDropbox } from './senders/dropbox';
import { sendEmail } from './senders/email';
import { sendByFtp } from './senders/ftp';
import { sendToGoogleDrive } from './senders/googleDrive';
import { sendToOneDrive } from './senders/oneDrive';
import type { Delivery, SenderContext } from './senders/types';
import { sendToWebhook } from './senders/webhook';
import type { TargetRow } from './tables';

const DRIVE_SENDERS = {
  dropbox: sendToDropbox,
  onedrive: sendToOneDrive,
  gdrive: sendToGoogleDrive,
};

export async function sendToTarget(
  dependencies: Dependencies,
  target: TargetRow,
  delivery: Delivery,
  signal: AbortSignal,
): Promise<void> {
  signal.throwIfAborted();
  if (target.deletedAt) {
    throw new DeliveryError('targetDeleted', `target ${target.id} is deleted`);
  }
  const { MAIL_FROM, DELIVERY_ALLOWED_HOSTS, SECRET_KEY } = dependencies.config;
  const context: SenderContext = {
    mailer: dependencies.mailer,
    fromAddress: addressparser(MAIL_FROM, { flatten: true })[0].address,
    allowedHosts: DELIVERY_ALLOWED_HOSTS,
    secrets: decryptSecrets(SECRET_KEY, target.id, target.encryptedSecrets),
    signal,
  };
  const { config } = target;
  switch (config.kind) {
    case 'email':
      return sendEmail(config, delivery, context);
    case 'ftp':
      return sendByFtp(config, delivery, context);
    case 'webhook':
      return sendToWebhook(config, delivery, context);
    default: {
      const connection = createDriveConnection(dependencies, target.id, config.kind);
      return DRIVE_SENDERS[config.kind](config, delivery, { connection, signal });
    }
  }
}
