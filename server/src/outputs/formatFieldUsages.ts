import { and, eq, isNull } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { getMappingReferences } from './invoices/mappingReferences';
import { outputFormats } from './tables';

export interface FormatFieldUsage {
  formatName: string;
  fieldId: string;
  columnId: string | null;
}

/** The fields and columns that a template's invoice formats read, which publishing must keep. */
export async function getFormatFieldUsages(
  db: Database,
  templateId: string,
): Promise<FormatFieldUsage[]> {
  const formats = await db
    .select({ formatName: outputFormats.name, mapping: outputFormats.invoiceMapping })
    .from(outputFormats)
    .where(and(eq(outputFormats.templateId, templateId), isNull(outputFormats.deletedAt)));
  return formats.flatMap(({ formatName, mapping }) =>
    (mapping ? getMappingReferences(mapping) : []).map(({ fieldId, columnId }) => ({
      formatName,
      fieldId,
      columnId,
    })),
  );
}
