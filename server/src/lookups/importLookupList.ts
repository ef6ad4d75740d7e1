import type { SessionUser } from '../auth/sessions';
import type { Dependencies } from '../dependencies';
import { UnprocessableError } from '../http/errors';
import { checkFormatsDecided } from '../spreadsheets/spreadsheetErrors';
import { getSpreadsheetSource } from '../spreadsheets/uploads';
import { findLookupListUsages, getLookupList, type StoredLookupContent } from './queries';
import type { LookupImport, LookupImportPreview } from './schemas';

interface PreparedImport {
  preview: LookupImportPreview;
  content: StoredLookupContent & { fileName: string; rowCount: number };
}

/** `replacedListId` is set when the file replaces the rows of an existing list. */
export async function prepareLookupImport(
  { db, workerPool }: Dependencies,
  user: SessionUser,
  request: LookupImport,
  replacedListId?: string,
): Promise<PreparedImport> {
  const replacedList = replacedListId ? await getLookupList(db, user.orgId, replacedListId) : null;
  const source = await getSpreadsheetSource(db, user.id, request.spreadsheet);
  const { preview, ...content } = await workerPool.run('planLookupImport', {
    source,
    settings: request.columns,
    existingColumns: replacedList?.columns ?? [],
  });

  const usages = replacedList ? await findLookupListUsages(db, user.orgId, replacedList.id) : [];
  const missingColumns = usages
    .map(({ templateName, columnNames }) => ({
      templateName,
      columnNames: columnNames.filter(
        name => !content.columns.some(column => column.name === name),
      ),
    }))
    .filter(usage => usage.columnNames.length > 0);

  return {
    preview: { ...preview, missingColumns },
    content: { ...content, fileName: source.fileName, rowCount: preview.layout.rowCount },
  };
}

/** A list is imported whole or not at all. */
export function checkLookupImport({ preview, content }: PreparedImport): void {
  if (content.rowCount === 0 || content.columns.length === 0) {
    throw new UnprocessableError(
      'spreadsheetEmpty',
      `The import has ${content.rowCount} rows and ${content.columns.length} columns`,
    );
  }
  checkFormatsDecided(preview.columns);
  if (preview.problemCount > 0) {
    throw new UnprocessableError('importHasProblems', `${preview.problemCount} cells are invalid`, {
      problems: preview.problems,
    });
  }
  if (preview.missingColumns.length > 0) {
    throw new UnprocessableError(
      'lookupColumnsMissing',
      'The import lacks columns that templates use',
      { usages: preview.missingColumns },
    );
  }
}
