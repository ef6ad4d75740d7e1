import type { TemplateDefinition } from '@triplicate/form-engine';
import { and, eq, inArray } from 'drizzle-orm';
import type { Database, Transaction } from '../database/connection';
import type { DocumentImport } from './importDocument';
import { documentPages, documents } from './tables';

export function storeDocument(
  db: Database,
  document: { id: string; orgId: string; fileName: string },
  { pdfBytes, pageImages }: DocumentImport,
): Promise<void> {
  return db.transaction(async transaction => {
    await transaction.insert(documents).values({ ...document, pdfBytes: Buffer.from(pdfBytes) });
    await transaction.insert(documentPages).values(
      pageImages.map((image, pageIndex) => ({
        documentId: document.id,
        pageIndex,
        jpegBytes: Buffer.from(image),
      })),
    );
  });
}

export async function findDocumentPdf(
  db: Database,
  orgId: string,
  id: string,
): Promise<Buffer | undefined> {
  const [document] = await db
    .select({ pdfBytes: documents.pdfBytes })
    .from(documents)
    .where(and(eq(documents.orgId, orgId), eq(documents.id, id)));
  return document?.pdfBytes;
}

export async function findPageImage(
  db: Database,
  orgId: string,
  { id, pageIndex }: { id: string; pageIndex: number },
): Promise<Buffer | undefined> {
  const [page] = await db
    .select({ jpegBytes: documentPages.jpegBytes })
    .from(documentPages)
    .innerJoin(documents, eq(documents.id, documentPages.documentId))
    .where(
      and(eq(documents.orgId, orgId), eq(documents.id, id), eq(documentPages.pageIndex, pageIndex)),
    );
  return page?.jpegBytes;
}

/** Returns the ids of the sections whose background page the organisation does not have. */
export async function findSectionsWithoutPage(
  db: Database | Transaction,
  orgId: string,
  { sections }: TemplateDefinition,
): Promise<string[]> {
  const documentIds = sections.flatMap(section => section.page?.documentId ?? []);
  const storedPages = await db
    .select({ documentId: documentPages.documentId, pageIndex: documentPages.pageIndex })
    .from(documentPages)
    .innerJoin(documents, eq(documents.id, documentPages.documentId))
    .where(and(eq(documents.orgId, orgId), inArray(documents.id, documentIds)));
  return sections
    .filter(
      ({ page }) =>
        page &&
        !storedPages.some(
          stored => stored.documentId === page.documentId && stored.pageIndex === page.pageIndex,
        ),
    )
    .map(section => section.id);
}
