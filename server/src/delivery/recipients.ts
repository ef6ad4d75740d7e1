import { getOwnValue, type FormValues } from '@triplicate/form-engine';
import type { TargetRow } from './tables';
import type { TargetConfig } from './targetSchemas';

export interface Recipient {
  targetId: string;
  /** In lower case; null unless the target is an email target. */
  address: string | null;
  /** The form field that the address came from. */
  fieldId: string | null;
}

export function getRecipientFieldId(config: TargetConfig): string | null {
  return (config.kind === 'email' && config.recipientFieldId) || null;
}

function getTargetRecipients(
  { id: targetId, config }: Pick<TargetRow, 'id' | 'config'>,
  values: FormValues,
): Recipient[] {
  if (config.kind !== 'email') {
    return [{ targetId, address: null, fieldId: null }];
  }
  const recipients: Recipient[] = config.addresses.map(address => ({
    targetId,
    address: address.toLowerCase(),
    fieldId: null,
  }));
  const fieldId = getRecipientFieldId(config);
  const value = fieldId === null ? undefined : getOwnValue(values, fieldId);
  if (typeof value === 'string' && value.trim() !== '') {
    recipients.push({ targetId, address: value.trim().toLowerCase(), fieldId });
  }
  return recipients;
}

/** Lists each address once, however many targets name it. A fixed address wins over a field's. */
export function getRecipients(
  targets: Pick<TargetRow, 'id' | 'config'>[],
  values: FormValues,
): Recipient[] {
  const recipientsByKey = new Map<string, Recipient>();
  for (const recipient of targets.flatMap(target => getTargetRecipients(target, values))) {
    const key = recipient.address ?? recipient.targetId;
    const existing = recipientsByKey.get(key);
    if (!existing || (existing.fieldId && !recipient.fieldId)) {
      recipientsByKey.set(key, recipient);
    }
  }
  return [...recipientsByKey.values()];
}
