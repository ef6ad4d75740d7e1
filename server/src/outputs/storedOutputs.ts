import { and, asc, eq, gt, isNull, notExists, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Database } from '../database/connection';
import { getVisibleForm, isFormVisibleTo, type Actor } from '../forms/access';
import { forms } from '../forms/tables';
import { NotFoundError } from '../http/errors';
import type { StoredOutput } from './schemas';
import { invoices, outputFiles, outputFormats, outputs, type OutputRow } from './tables';

const laterOutputs = alias(outputs, 'later_outputs');

/** Reading an output requires access to every form in it. */
function isOutputVisibleTo(user: Actor): SQL {
  return sql`cardinality(${outputs.formIds}) = (
    select count(*) from ${forms}
    where ${forms.id} = any(${outputs.formIds}) and ${isFormVisibleTo(user)})`;
}

function getStatus({ renderedAt, errorCode }: OutputRow): StoredOutput['status'] {
  if (renderedAt !== null) {
    return 'ready';
  }
  return errorCode === null ? 'pending' : 'failed';
}

/** Lists what a form's distribution produced, and the latest merged revisions that contain it. */
export async function listFormOutputs(
  db: Database,
  user: Actor,
  formId: string,
): Promise<StoredOutput[]> {
  const { workOrderKey } = await getVisibleForm(db, user, formId);
  const laterRevisions = db
    .select({ id: laterOutputs.id })
    .from(laterOutputs)
    .where(
      and(
        eq(laterOutputs.workOrderKey, outputs.workOrderKey),
        eq(laterOutputs.formatId, outputs.formatId),
        isNull(laterOutputs.recipientAddress),
        gt(laterOutputs.revision, outputs.revision),
      ),
    );
  const isLatestRevisionWithForm = and(
    sql`${outputs.workOrderKey} = ${workOrderKey}`,
    sql`${formId} = any(${outputs.formIds})`,
    isNull(outputs.recipientAddress),
    notExists(laterRevisions),
  );
  const selectFromFiles = (expression: SQL): SQL<number> =>
    sql`(select ${expression} from ${outputFiles} where ${outputFiles.outputId} = ${outputs.id})`.mapWith(
      Number,
    );

  const rows = await db
    .select({
      output: outputs,
      formatName: outputFormats.name,
      kind: outputFormats.kind,
      fileType: outputFormats.fileType,
      invoiceNumber: invoices.number,
      fileCount: selectFromFiles(sql`count(*)`),
      byteCount: selectFromFiles(sql`coalesce(sum(${outputFiles.byteCount}), 0)`),
    })
    .from(outputs)
    .innerJoin(outputFormats, eq(outputFormats.id, outputs.formatId))
    .leftJoin(invoices, and(eq(outputFormats.kind, 'invoice'), eq(invoices.formId, formId)))
    .where(and(or(eq(outputs.formId, formId), isLatestRevisionWithForm), isOutputVisibleTo(user)))
    .orderBy(
      asc(outputs.createdAt),
      outputFormats.name,
      sql`${outputs.recipientAddress} nulls first`,
    );
  return rows.map(({ output, ...details }) => ({
    ...details,
    id: output.id,
    status: getStatus(output),
    recipientAddress: output.recipientAddress,
    revision: output.revision,
    formCount: output.formIds.length,
    createdAt: output.createdAt.toISOString(),
  }));
}

export async function getVisibleOutput(db: Database, user: Actor, id: string): Promise<OutputRow> {
  const [output] = await db
    .select()
    .from(outputs)
    .where(and(eq(outputs.id, id), isOutputVisibleTo(user)));
  if (!output) {
    throw new NotFoundError(`Output ${id} does not exist`);
  }
  return output;
}
