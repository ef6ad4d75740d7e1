import { isIP } from 'node:net';
import { Readable } from 'node:stream';
import { checkServerIdentity, type ConnectionOptions } from 'node:tls';
import { Client, FTPError } from 'basic-ftp';
import { resolveAllowedAddress } from '../addressGuard';
import { DeliveryError, toDeliveryError, type DeliveryErrorCode } from '../DeliveryError';
import type { FtpConfig } from '../targetSchemas';
import { sanitizeRemoteName } from './remotePath';
import type { DeliveryFile, Sender } from './types';

const ERROR_CODES_BY_REPLY: Record<number, DeliveryErrorCode> = {
  421: 'remoteServerError',
  452: 'storageFull',
  530: 'authenticationFailed',
  552: 'storageFull',
};

/** The socket connects to the checked address, so the certificate is matched to `host` here. */
function getTlsOptions({ host, trustedCertificate }: FtpConfig): ConnectionOptions {
  return {
    host,
    servername: isIP(host) ? undefined : host,
    ca: trustedCertificate || undefined,
    checkServerIdentity: (_address, certificate) => checkServerIdentity(host, certificate),
  };
}

async function connect(client: Client, config: FtpConfig, address: string): Promise<void> {
  const { security = 'explicitTls', port } = config;
  if (security === 'implicitTls') {
    await client.connectImplicitTLS(address, port ?? 990, {
      ...getTlsOptions(config),
      host: address,
    });
    return;
  }
  await client.connect(address, port ?? 21);
  if (security === 'explicitTls') {
    await client.useTLS(getTlsOptions(config)).catch((error: unknown) => {
      throw error instanceof FTPError ? new DeliveryError('tlsUnavailable', error.message) : error;
    });
  }
}

/** Uploads under a temporary name, so that a program watching the directory reads no partial file. */
async function uploadFile(client: Client, { fileName, content }: DeliveryFile): Promise<void> {
  const remoteName = sanitizeRemoteName(fileName);
  const temporaryName = `${remoteName}.part`;
  await client.uploadFrom(Readable.from(content), temporaryName);
  try {
    await client.rename(temporaryName, remoteName);
  } catch (error) {
    if (!(error instanceof FTPError)) {
      throw error;
    }
    // Some servers refuse to replace a file by renaming, and some accounts may not rename at all.
    await client.uploadFrom(Readable.from(content), remoteName);
    await client.remove(temporaryName, true);
  }
}

export const sendByFtp: Sender<FtpConfig> = async (config, delivery, context) => {
  const address = await resolveAllowedAddress(config.host, context.allowedHosts);
  context.signal.throwIfAborted();
  // `context.signal` is the only timeout. Data connections may only go to the checked address.
  const client = new Client(0, { allowSeparateTransferHost: false });
  const closeClient = (): void => client.close();
  context.signal.addEventListener('abort', closeClient);
  try {
    await connect(client, config, address);
    await client.login(config.username, context.secrets.password ?? '');
    await client.useDefaultSettings();
    await client.ensureDir(config.directory);
    for (const file of delivery.files) {
      await uploadFile(client, file);
    }
  } catch (error) {
    throw error instanceof FTPError
      ? new DeliveryError(ERROR_CODES_BY_REPLY[error.code] ?? 'refused', error.message)
      : toDeliveryError(error);
  } finally {
    context.signal.removeEventListener('abort', closeClient);
    closeClient();
  }
};
