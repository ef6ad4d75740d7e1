import { z } from '@hono/zod-openapi';
import type { Dependencies } from '../dependencies';
import { sendFile } from '../http/fileResponse';
import {
  binaryBody,
  binaryResponse,
  defineRoute,
  idParamsSchema,
  jsonResponse,
  type App,
} from '../http/route';
import { idSchema } from '../http/schemas';
import { ALL_ROLES } from '../users/roles';
import { getReadableAttachment, storeAttachment } from './queries';
import { ATTACHMENT_KINDS } from './tables';
import { assertValidAttachment, MAX_FORM_ATTACHMENT_BYTES } from './validation';

const CONTENT_TYPES = { photo: 'image/jpeg', signature: 'application/json' };

const uploadQuerySchema = z.object({
  id: idSchema,
  formId: idSchema,
  fieldId: z.string().min(1).max(1000),
  kind: z.enum(ATTACHMENT_KINDS),
});

export function registerAttachmentRoutes(app: App, { db }: Dependencies): void {
  app.openapi(
    defineRoute({
      method: 'post',
      path: '/attachments',
      operationId: 'uploadAttachment',
      summary: 'Upload a photo or a signature before its form; idempotent by id',
      access: ALL_ROLES,
      maxBodyBytes: MAX_FORM_ATTACHMENT_BYTES,
      request: {
        query: uploadQuerySchema,
        body: binaryBody(...Object.values(CONTENT_TYPES), 'application/octet-stream'),
      },
      responses: { 200: jsonResponse(z.object({ remoteKey: z.string() }).openapi('UploadResult')) },
    }),
    async context => {
      const upload = context.req.valid('query');
      const content = Buffer.from(await context.req.arrayBuffer());
      await assertValidAttachment(upload.kind, content);
      await storeAttachment(db, context.var.user, { ...upload, content });
      return context.json({ remoteKey: upload.id }, 200);
    },
  );

  app.openapi(
    defineRoute({
      method: 'get',
      path: '/attachments/{id}',
      operationId: 'downloadAttachment',
      summary: 'Download an attachment',
      access: ALL_ROLES,
      request: { params: idParamsSchema },
      responses: { 200: binaryResponse(...Object.values(CONTENT_TYPES)) },
    }),
    async context => {
      const { id } = context.req.valid('param');
      const { kind, content } = await getReadableAttachment(db, context.var.user, id);
      return sendFile(context, { content, contentType: CONTENT_TYPES[kind] });
    },
  );
}
