import { createHash } from 'node:crypto';
import { and, eq, exists, or, sql } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../database/connection';
import { hasBeenAssignedTo, isFormVisibleTo, isParticipant, type Actor } from '../forms/access';
import { forms } from '../forms/tables';
import { ConflictError, NotFoundError, UnprocessableError } from '../http/errors';
import { attachments, type AttachmentRow } from './tables';
import { MAX_FORM_ATTACHMENT_BYTES } from './validation';

type AttachmentUpload = Pick<AttachmentRow, 'id' | 'formId' | 'fieldId' | 'kind' | 'content'>;

/** The form may not exist yet, or may have left the uploader, who learns that from its write. */
async function assertCanUpload(db: Database, user: Actor, formId: string): Promise<void> {
  const [form] = await db.select({ id: forms.id }).from(forms).where(eq(forms.id, formId));
  if (form && !(await isParticipant(db, user, formId))) {
    throw new NotFoundError(`Form ${formId} does not exist`);
  }
}

/** Idempotent: a repeat of the same upload succeeds and stores nothing. */
export async function storeAttachment(
  db: Database,
  user: Actor,
  upload: AttachmentUpload,
): Promise<void> {
  await assertCanUpload(db, user, upload.formId);
  const sha256 = createHash('sha256').update(upload.content).digest('hex');
  const { rowCount } = await db
    .insert(attachments)
    .values({
      ...upload,
      orgId: user.orgId,
      uploadedById: user.id,
      byteCount: upload.content.length,
      sha256,
    })
    .onConflictDoNothing();
  const isSameUpload = and(
    eq(attachments.id, upload.id),
    eq(attachments.orgId, user.orgId),
    eq(attachments.formId, upload.formId),
    eq(attachments.sha256, sha256),
  );
  if (rowCount === 0 && (await db.$count(attachments, isSameUpload)) === 0) {
    throw new ConflictError(
      'attachmentConflict',
      `Attachment ${upload.id} exists with other content or for another form`,
    );
  }
}

export async function getReadableAttachment(
  db: Database,
  user: Actor,
  attachmentId: string,
): Promise<AttachmentRow> {
  const readableForm = db
    .select({ id: forms.id })
    .from(forms)
    .where(
      and(eq(forms.id, attachments.formId), or(isFormVisibleTo(user), hasBeenAssignedTo(user))),
    );
  const [attachment] = await db
    .select()
    .from(attachments)
    .where(
      and(
        eq(attachments.id, attachmentId),
        eq(attachments.orgId, user.orgId),
        or(eq(attachments.uploadedById, user.id), exists(readableForm)),
      ),
    );
  if (!attachment) {
    throw new NotFoundError(`Attachment ${attachmentId} does not exist`);
  }
  return attachment;
}

const selectFormAttachments = definePreparedQuery(db =>
  db
    .select({ id: attachments.id, kind: attachments.kind, byteCount: attachments.byteCount })
    .from(attachments)
    .where(
      and(
        eq(attachments.formId, sql.placeholder('formId')),
        eq(attachments.orgId, sql.placeholder('orgId')),
      ),
    )
    .prepare('select_form_attachments'),
);

/** Each reference must name an upload of its kind for this form, within the form's size limit. */
export async function assertAttachmentsUploaded(
  db: Database,
  form: { orgId: string; formId: string },
  references: Pick<AttachmentRow, 'id' | 'kind'>[],
): Promise<void> {
  if (references.length === 0) {
    return;
  }
  const uploads = new Map(
    (await selectFormAttachments(db).execute(form)).map(row => [row.id, row]),
  );
  const attachmentIds = references
    .filter(({ id, kind }) => uploads.get(id)?.kind !== kind)
    .map(({ id }) => id);
  if (attachmentIds.length > 0) {
    throw new UnprocessableError(
      'attachmentMissing',
      `Attachments were not uploaded for form ${form.formId}: ${attachmentIds.join(', ')}`,
      { attachmentIds },
    );
  }
  const byteCount = references.reduce((sum, { id }) => sum + (uploads.get(id)?.byteCount ?? 0), 0);
  if (byteCount > MAX_FORM_ATTACHMENT_BYTES) {
    throw new UnprocessableError(
      'attachmentsTooLarge',
      `Attachments total ${byteCount} bytes; the limit per form is ${MAX_FORM_ATTACHMENT_BYTES}`,
      { maxBytes: MAX_FORM_ATTACHMENT_BYTES },
    );
  }
}
