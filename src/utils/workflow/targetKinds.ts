import type { IconName } from '../../components/base';
import type { Schemas } from '../../services/api/apiTypes';

export type Target = Schemas['DeliveryTarget'];
export type TargetKind = Target['config']['kind'];

export const TARGET_KINDS: Record<
  TargetKind,
  { label: string; description: string; icon: IconName }
> = {
  email: {
    label: 'Email',
    description: 'To fixed addresses, or to an address typed in the form',
    icon: 'email',
  },
  dropbox: { label: 'Dropbox', description: 'Save to a Dropbox folder', icon: 'cloud' },
  onedrive: { label: 'OneDrive', description: 'Save to a OneDrive folder', icon: 'cloud' },
  gdrive: { label: 'Google Drive', description: 'Save to a Google Drive folder', icon: 'cloud' },
  ftp: { label: 'FTP server', description: 'Upload to a folder by FTP or FTPS', icon: 'dns' },
  webhook: {
    label: 'Web service',
    description: 'Send to another system’s web address',
    icon: 'webhook',
  },
};

export function isTargetKind(text: string): text is TargetKind {
  return Object.keys(TARGET_KINDS).includes(text);
}

export function isCloudDrive(kind: TargetKind): boolean {
  return kind === 'dropbox' || kind === 'onedrive' || kind === 'gdrive';
}

export function needsConnection({ config, storedSecretNames }: Target): boolean {
  return isCloudDrive(config.kind) && !storedSecretNames.includes('tokens');
}

/** Says in one line where a target sends. */
export function describeTarget({ config }: Target): string {
  switch (config.kind) {
    case 'email':
      return [
        ...config.addresses,
        ...(config.recipientFieldId ? ['The address typed in the form'] : []),
      ].join(', ');
    case 'ftp':
      return [config.host, config.directory.replace(/^\//, '')].filter(Boolean).join('/');
    case 'webhook':
      return config.url;
    default:
      return `${TARGET_KINDS[config.kind].label} · ${config.directory || 'Top folder'}`;
  }
}
