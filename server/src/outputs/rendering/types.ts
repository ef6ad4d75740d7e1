import type { FieldValue, FormValues, TemplateDefinition } from '@triplicate/form-engine';

import type { FormatDefinition } from '../formatSchemas';
import type { Invoice } from '../invoices/types';

export interface OutputOrganisation {
  name: string;
  address: string;
  phone: string;
  email: string;
  taxNumber: string;
  logo: Uint8Array | null;
  locale: string;
  timeZone: string;
  currency: string;
}

export interface OutputAuditEntry {
  fieldId: string;
  userName: string;
  at: string;
  lat: number | null;
  lon: number | null;
  oldValue: FieldValue | null;
  newValue: FieldValue | null;
}

export interface OutputForm {
  id: string;
  templateId: string;
  templateName: string;
  templateVersion: number;
  definition: TemplateDefinition;
  values: FormValues;
  title: string | null;
  workOrder: string | null;
  submittedAt: string | null;
  submittedBy: string | null;
  approvedAt: string | null;
  approvedBy: string | null;
  invoice: Invoice | null;
  /** Empty unless the output includes the audit trail. */
  auditEntries: OutputAuditEntry[];
}

/** Everything that a renderer reads. It is plain data, so it can be sent to a worker process. */
export interface RenderRequest {
  format: FormatDefinition;
  organisation: OutputOrganisation;
  /** In order of distribution. */
  forms: OutputForm[];
  /** Set for an output that is merged by work order. */
  merge: { workOrder: string; revision: number } | null;
  /** The file name without its extension. */
  baseName: string;
  /** Photo JPEGs and signature JSON by attachment id. */
  attachments: Map<string, Uint8Array>;
  /** Imported paper forms, as PDFs, by document id. */
  documents: Map<string, Uint8Array>;
}

export interface RenderedFile {
  fileName: string;
  contentType: string;
  content: Uint8Array;
}
