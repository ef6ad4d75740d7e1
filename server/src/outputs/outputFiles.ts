import { and, asc, eq, isNull } from 'drizzle-orm';

import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { isWithheldInvoiceCode, WithheldInvoiceError } from './invoices/WithheldInvoiceError';
import { loadOutputForms, loadRenderRequest } from './loadRenderData';
import type { RenderedFile } from './rendering/types';
import { outputFiles, outputFormats, outputs } from './tables';

export interface OutputFile extends RenderedFile {
  content: Buffer;
}

type RenderDependencies = Pick<Dependencies, 'db' | 'workerPool'>;

/** The delivery jobs of one output start together; within a process they share one rendering. */
const renderingsByOutputId = new Map<string, Promise<void>>();

/** Stores nothing if another process has stored the output first. */
async function storeFiles(db: Database, outputId: string, files: RenderedFile[]): Promise<void> {
  await db.transaction(async transaction => {
    const claimedRows = await transaction
      .update(outputs)
      .set({ renderedAt: new Date(), errorCode: null })
      .where(and(eq(outputs.id, outputId), isNull(outputs.renderedAt)))
      .returning({ id: outputs.id });
    if (claimedRows.length === 0) {
      return;
    }
    for (const [fileIndex, { content, ...file }] of files.entries()) {
      await transaction.insert(outputFiles).values({
        ...file,
        outputId,
        fileIndex,
        byteCount: content.byteLength,
        content: Buffer.from(content.buffer, content.byteOffset, content.byteLength),
      });
    }
  });
}

async function renderAndStore({ db, workerPool }: RenderDependencies, id: string): Promise<void> {
  const [{ output, format }] = await db
    .select({ output: outputs, format: outputFormats })
    .from(outputs)
    .innerJoin(outputFormats, eq(outputFormats.id, outputs.formatId))
    .where(eq(outputs.id, id));
  if (output.renderedAt !== null) {
    return;
  }
  const { formIds, includesAuditTrail, revision, baseName } = output;
  try {
    const forms = await loadOutputForms(db, formIds, includesAuditTrail);
    if (format.kind === 'invoice' && forms.some(form => form.invoice === null)) {
      const code = isWithheldInvoiceCode(output.errorCode) ? output.errorCode : 'invoiceWithheld';
      throw new WithheldInvoiceError(code, `The invoice of form ${output.formId} is withheld`);
    }
    const workOrder = forms.at(-1)?.workOrder ?? '';
    const merge = revision === null ? null : { workOrder, revision };
    const request = await loadRenderRequest(db, format.orgId, { format, forms, merge, baseName });
    await storeFiles(db, id, await workerPool.run('renderOutput', request));
  } catch (error) {
    const errorCode = error instanceof ApiError ? error.code : 'internalError';
    await db
      .update(outputs)
      .set({ errorCode })
      .where(and(eq(outputs.id, id), isNull(outputs.renderedAt)));
    throw error;
  }
}

export function ensureOutputRendered(
  dependencies: RenderDependencies,
  outputId: string,
): Promise<void> {
  const rendering =
    renderingsByOutputId.get(outputId) ??
    renderAndStore(dependencies, outputId).finally(() => renderingsByOutputId.delete(outputId));
  renderingsByOutputId.set(outputId, rendering);
  return rendering;
}

/** Renders the output on first use. Every call returns the same names and bytes. */
export async function getOutputFiles(
  dependencies: RenderDependencies,
  outputId: string,
): Promise<OutputFile[]> {
  await ensureOutputRendered(dependencies, outputId);
  const { fileName, contentType, content } = outputFiles;
  return dependencies.db
    .select({ fileName, contentType, content })
    .from(outputFiles)
    .where(eq(outputFiles.outputId, outputId))
    .orderBy(asc(outputFiles.fileIndex));
}
