import { v4 as createUuid } from 'uuid';
import type { Schemas } from '../../services/api/apiTypes';
import type { Target, TargetKind } from './targetKinds';

export type FtpSecurity = NonNullable<Schemas['FtpTargetConfig']['security']>;

/** The inputs of every target kind. Each is named like the request property that it fills. */
export interface TargetFormValues {
  name: string;
  addresses: string;
  recipientFieldId: string | null;
  subject: string;
  message: string;
  host: string;
  port: string;
  security: FtpSecurity;
  username: string;
  password: string;
  directory: string;
  trustedCertificate: string;
  url: string;
  signingSecret: string;
  authorization: string;
  isAuthorizationRemoved: boolean;
}

/** What to say when the server refuses an input. The rules themselves are the server's. */
const INPUT_ERROR_TEXTS: Partial<Record<keyof TargetFormValues, string>> = {
  name: 'Enter a name.',
  addresses: 'Enter addresses such as accounts@example.com, or choose a form field below.',
  subject: 'Use a shorter subject.',
  message: 'Use a shorter message.',
  host: 'Enter only the server’s name, such as ftp.example.com.',
  port: 'Enter a number from 1 to 65535.',
  username: 'Enter the user name.',
  password: 'This password cannot be used.',
  directory: 'Enter a folder such as Reports/2027.',
  trustedCertificate: 'Paste one certificate.',
  url: 'Enter a full address that starts with https://, without a password in it.',
  signingSecret: 'Use at least 16 characters.',
  authorization: 'Use only unaccented letters, digits and punctuation.',
};

export function createSigningSecret(): string {
  return createUuid().replaceAll('-', '');
}

export function getTargetFormValues(kind: TargetKind, target?: Target): TargetFormValues {
  const config = target?.config;
  const email = config?.kind === 'email' ? config : undefined;
  const ftp = config?.kind === 'ftp' ? config : undefined;
  const defaultDirectory = kind === 'ftp' ? '' : 'Triplicate';
  return {
    name: target?.name ?? '',
    addresses: email?.addresses.join('\n') ?? '',
    recipientFieldId: email?.recipientFieldId ?? null,
    subject: email?.subject ?? '',
    message: email?.message ?? '',
    host: ftp?.host ?? '',
    port: String(ftp?.port ?? ''),
    security: ftp?.security ?? 'explicitTls',
    username: ftp?.username ?? '',
    password: '',
    directory: config && 'directory' in config ? config.directory : defaultDirectory,
    trustedCertificate: ftp?.trustedCertificate ?? '',
    url: config?.kind === 'webhook' ? config.url : '',
    signingSecret: kind === 'webhook' && !target ? createSigningSecret() : '',
    authorization: '',
    isAuthorizationRemoved: false,
  };
}

function buildConfig(kind: TargetKind, values: TargetFormValues): Target['config'] {
  const { recipientFieldId, subject, message, security, username, directory } = values;
  switch (kind) {
    case 'email': {
      const addresses = values.addresses.split(/[\s,;]+/).filter(Boolean);
      return { kind, addresses, recipientFieldId, subject, message };
    }
    case 'ftp':
      return {
        kind,
        host: values.host.trim(),
        port: values.port.trim() ? Number(values.port) : undefined,
        security,
        username,
        directory,
        trustedCertificate: values.trustedCertificate.trim() || undefined,
      };
    case 'webhook':
      return { kind, url: values.url.trim() };
    default:
      return { kind, directory };
  }
}

/** A blank secret is left out, which keeps the stored one. An empty string removes it. */
export function buildTargetInput(
  kind: TargetKind,
  values: TargetFormValues,
): Schemas['DeliveryTargetInput'] {
  return {
    name: values.name,
    config: buildConfig(kind, values),
    secrets: {
      password: values.password || undefined,
      signingSecret: values.signingSecret || undefined,
      authorization: values.isAuthorizationRemoved ? '' : values.authorization || undefined,
    },
  };
}

/** Maps the issue paths of an `invalidRequest` error, such as `config.addresses.0`, to inputs. */
export function getInputErrors(issuePaths: string[]): [keyof TargetFormValues, string][] {
  const segments = new Set(issuePaths.flatMap(path => path.split('.')));
  const entries = Object.entries(INPUT_ERROR_TEXTS) as [keyof TargetFormValues, string][];
  return entries.filter(([name]) => segments.has(name));
}
