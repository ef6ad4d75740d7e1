import {
  getField,
  getOwnValue,
  type CompiledTemplate,
  type FormValues,
} from '@triplicate/form-engine';
import type { TargetRow } from './tables';
import { recipientAddressSchema, type TargetConfig } from './targetSchemas';

export interface Recipient {
  targetId: string;
  /** In lower case; empty if it is unknown, and null unless the target is an email target. */
  address: string | null;
  /** The form field that the address came from. */
  fieldId: string | null;
}

export function getRecipientFieldId(config: TargetConfig): string | null {
  return (config.kind === 'email' && config.recipientFieldId) || null;
}

interface RecipientForm {
  template: CompiledTemplate;
  values: FormValues;
}

/**
 * Returns null for a blank field. An older form may hold the address in a field that has since been
 * replaced; its address is then empty, so that the job fails and an administrator enters it.
 */
function readFieldAddress({ template, values }: RecipientForm, fieldId: string): string | null {
  if (!getField(template, fieldId)) {
    const hasAddress = Object.values(values).some(
      value => typeof value === 'string' && recipientAddressSchema.safeParse(value.trim()).success,
    );
    return hasAddress ? '' : null;
  }
  const value = getOwnValue(values, fieldId);
  return (typeof value === 'string' && value.trim().toLowerCase()) || null;
}

function getTargetRecipients(
  { id: targetId, config }: Pick<TargetRow, 'id' | 'config'>,
  form: RecipientForm,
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
  const address = fieldId === null ? null : readFieldAddress(form, fieldId);
  if (address !== null) {
    recipients.push({ targetId, address, fieldId });
  }
  return recipients;
}

/** Lists each address once, however many targets name it. A fixed address wins over a field's. */
export function getRecipients(
  targets: Pick<TargetRow, 'id' | 'config'>[],
  form: RecipientForm,
): Recipient[] {
  const recipientsByKey = new Map<string, Recipient>();
  for (const recipient of targets.flatMap(target => getTargetRecipients(target, form))) {
    const key = recipient.address ?? recipient.targetId;
    const existing = recipientsByKey.get(key);
    if (!existing || (existing.fieldId && !recipient.fieldId)) {
      recipientsByKey.set(key, recipient);
    }
  }
  return [...recipientsByKey.values()];
}
