import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { NotFoundError, UnprocessableError } from '../http/errors';
import { getOrganisation, type OrganisationRow } from '../organisations/queries';
import { outputFormats } from '../outputs/tables';
import { templates, templateVersions } from '../templates/tables';
import { buildCatalog, type SourcedCatalog, type SourcedColumn } from './columns';
import { type DayRange, getDayRange } from './period';
import type { ReportDefinition } from './schemas';

/** A definition that has been checked against its template and fixed in time. */
export interface Report extends Pick<ReportDefinition, 'templateId' | 'statuses' | 'tableFieldId'> {
  organisation: OrganisationRow;
  templateName: string;
  columns: SourcedColumn[];
  totalColumnKeys: Set<string>;
  range: DayRange;
}

export async function getReportCatalog(
  db: Database,
  orgId: string,
  templateId: string,
): Promise<SourcedCatalog & { templateName: string }> {
  const versions = await db
    .select({
      templateName: templates.name,
      version: templateVersions.version,
      definition: templateVersions.definition,
    })
    .from(templateVersions)
    .innerJoin(templates, eq(templates.id, templateVersions.templateId))
    .where(and(eq(templates.id, templateId), eq(templates.orgId, orgId)))
    .orderBy(desc(templateVersions.version));
  if (versions.length === 0) {
    throw new NotFoundError(`Template ${templateId} does not exist or has never been published`);
  }
  const formats = await db
    .select({ mapping: outputFormats.invoiceMapping })
    .from(outputFormats)
    .where(
      and(
        eq(outputFormats.orgId, orgId),
        eq(outputFormats.templateId, templateId),
        isNull(outputFormats.deletedAt),
      ),
    );
  const lineSources = formats.flatMap(({ mapping }) => mapping?.lineSources ?? []);
  return { ...buildCatalog(versions, lineSources), templateName: versions[0].templateName };
}

export async function resolveReport(
  db: Database,
  orgId: string,
  definition: ReportDefinition,
): Promise<Report> {
  const { templateId, statuses, tableFieldId, columnKeys } = definition;
  const organisation = await getOrganisation(db, orgId);
  const catalog = await getReportCatalog(db, orgId, templateId);
  if (tableFieldId !== null && !catalog.tables.some(table => table.fieldId === tableFieldId)) {
    throw new UnprocessableError(
      'unknownReportColumn',
      `tableFieldId ${tableFieldId} is not a table of template ${templateId}`,
    );
  }

  const columnsByKey = new Map(catalog.columns.map(column => [column.key, column]));
  const columns = [...new Set(columnKeys)].map(key => {
    const column = columnsByKey.get(key);
    if (!column || (column.tableFieldId !== null && column.tableFieldId !== tableFieldId)) {
      throw new UnprocessableError(
        'unknownReportColumn',
        `Column ${key} is not available with tableFieldId ${tableFieldId}`,
      );
    }
    return column;
  });

  const totalColumns = columns.filter(
    ({ key, type, isAdditive }) =>
      type === 'number' && (definition.totalColumnKeys?.includes(key) ?? isAdditive),
  );
  const range = getDayRange(definition, organisation.timeZone, new Date());
  return {
    organisation,
    templateId,
    templateName: catalog.templateName,
    statuses,
    tableFieldId,
    columns,
    totalColumnKeys: new Set(totalColumns.map(column => column.key)),
    range,
  };
}
