import type { CompiledTemplate } from '../template/graph';
import type { FormValues, PhotoValue, SignatureValue } from '../types';
import { getOwnValue } from './records';
import { isValueShapeValid } from './shapes';

export interface AttachmentReference {
  id: string;
  fieldId: string;
  kind: 'photo' | 'signature';
}

/** The attachments that `values` refer to, hidden fields included, in template order. */
export function getAttachmentReferences(
  template: CompiledTemplate,
  values: FormValues,
): AttachmentReference[] {
  const fields = template.fields.filter(({ type }) => type === 'photo' || type === 'signature');
  return fields.flatMap(field => {
    const kind = field.type as AttachmentReference['kind'];
    const value = getOwnValue(values, field.id);
    if (!isValueShapeValid(field, value)) {
      return [];
    }
    const attachments = [value as PhotoValue[] | SignatureValue].flat();
    return attachments.map(({ id }) => ({ id, fieldId: field.id, kind }));
  });
}
