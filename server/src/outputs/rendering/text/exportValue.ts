import {
  isInvalidNumberInput,
  type FieldType,
  type FieldValue,
  type GpsValue,
  type PhotoValue,
  type SignatureValue,
} from '@triplicate/form-engine';

import { toZonedTimestamp } from '../formatting';
import type { OutputForm, OutputOrganisation } from '../types';

export type ExportedRecord = Record<string, string | number | boolean | null>;

export type ExportedValue = string | boolean | null | string[] | ExportedRecord | ExportedRecord[];

/** Whether `value` is a number as the engine stores it. `007` is not one. */
export function isCanonicalDecimal(value: unknown): boolean {
  return typeof value === 'string' && /^-?(0|[1-9]\d*)(\.\d+)?$/.test(value);
}

/** Returns a value for other programs: the same in every locale, without drawings or hashes. */
export function exportValue(
  type: FieldType,
  value: FieldValue | null,
  timeZone: string,
): ExportedValue {
  if (type === 'checkbox') {
    return value === true;
  }
  if (value === null) {
    return null;
  }
  switch (type) {
    case 'timestamp':
      return toZonedTimestamp(value as string, timeZone);
    case 'gps': {
      const { lat, lon, accuracyM, capturedAt } = value as GpsValue;
      return { lat, lon, accuracyM, capturedAt: toZonedTimestamp(capturedAt, timeZone) };
    }
    case 'signature': {
      const { id, signerName, signedAt } = value as SignatureValue;
      return { id, signerName, signedAt: toZonedTimestamp(signedAt, timeZone) };
    }
    case 'photo':
      return (value as PhotoValue[]).map(({ id, width, height }) => ({ id, width, height }));
    default:
      return isInvalidNumberInput(value) ? value.invalidText : (value as string | string[]);
  }
}

export function exportOrganisation(organisation: OutputOrganisation): ExportedRecord {
  const { name, address, phone, email, taxNumber, timeZone, currency } = organisation;
  return { name, address, phone, email, taxNumber, timeZone, currency };
}

export function exportFormDetails(form: OutputForm, timeZone: string): ExportedRecord {
  return {
    title: form.title,
    workOrder: form.workOrder,
    submittedBy: form.submittedBy,
    submittedAt: form.submittedAt && toZonedTimestamp(form.submittedAt, timeZone),
    approvedBy: form.approvedBy,
    approvedAt: form.approvedAt && toZonedTimestamp(form.approvedAt, timeZone),
  };
}
