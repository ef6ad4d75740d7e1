import { createHmac } from 'node:crypto';
import type { Readable } from 'node:stream';
import { resolveAllowedAddress } from '../addressGuard';
import { DeliveryError } from '../DeliveryError';
import type { WebhookConfig } from '../targetSchemas';
import { createResponseError, httpClient, isSuccess } from './http';
import type { Sender } from './types';

function createSignatureHeader(secret: string, idempotencyKey: string, body: Buffer): string {
  const timestamp = Math.floor(Date.now() / 1000);
  const signature = createHmac('sha256', secret)
    .update(`${idempotencyKey}.${timestamp}.`)
    .update(body)
    .digest('hex');
  return `t=${timestamp},v1=${signature}`;
}

/** Posts each file as a request body, so that a custom format decides what the service receives. */
export const sendToWebhook: Sender<WebhookConfig> = async ({ url }, delivery, context) => {
  const { signingSecret, authorization } = context.secrets;
  if (!signingSecret) {
    throw new DeliveryError('authenticationFailed', 'secrets.signingSecret is not stored');
  }
  const address = await resolveAllowedAddress(new URL(url).hostname, context.allowedHosts);
  for (const [fileIndex, { fileName, contentType, content }] of delivery.files.entries()) {
    const idempotencyKey = `${delivery.id}-${fileIndex + 1}`;
    const response = await httpClient.post<Readable>(url, content, {
      signal: context.signal,
      lookup: async () => address,
      // Only the status matters, so the response body is never read.
      responseType: 'stream',
      maxContentLength: -1,
      headers: {
        Authorization: authorization || undefined,
        'Content-Type': contentType,
        'Idempotency-Key': idempotencyKey,
        'Triplicate-File-Name': encodeURIComponent(fileName),
        'Triplicate-Form-Id': delivery.formId ?? undefined,
        'Triplicate-Signature': createSignatureHeader(signingSecret, idempotencyKey, content),
      },
    });
    response.data.destroy();
    if (!isSuccess(response)) {
      throw createResponseError(response);
    }
  }
};
