import { randomUUID } from 'node:crypto';
import type { SessionUser } from '../auth/sessions';
import type { Dependencies } from '../dependencies';
import { getOrganisation } from '../organisations/queries';
import type { DeliveryFailure } from './jobSchemas';
import { runAttempt } from './runAttempt';
import { sendToTarget } from './sendToTarget';
import { getTarget } from './targets';

/** Below the app's request timeout, so that the administrator sees the result. */
const MAX_TIMEOUT_SECONDS = 20;

/** Sends a small text file. An email goes to `user`, never to the target's own recipients. */
export async function sendTestDelivery(
  dependencies: Dependencies,
  user: SessionUser,
  targetId: string,
): Promise<DeliveryFailure | null> {
  const target = await getTarget(dependencies.db, user.orgId, targetId);
  const organisation = await getOrganisation(dependencies.db, user.orgId);
  const id = randomUUID();
  const text = `${user.displayName} sent this file from Triplicate to test "${target.name}".\n`;
  const delivery = {
    id,
    formId: null,
    recipientAddress: user.email,
    files: [
      {
        fileName: `Triplicate test ${id.slice(0, 8)}.txt`,
        contentType: 'text/plain; charset=utf-8',
        content: Buffer.from(text),
      },
    ],
    organisationName: organisation.name,
    replyAddress: organisation.email || null,
    templateName: 'Delivery test',
    formatName: 'Test file',
    invoiceNumber: null,
    formTitle: target.name,
    workOrder: '',
  };
  const timeoutSeconds = Math.min(
    MAX_TIMEOUT_SECONDS,
    dependencies.config.DELIVERY_TIMEOUT_SECONDS,
  );
  const error = await runAttempt(timeoutSeconds, signal =>
    sendToTarget(dependencies, target, delivery, signal),
  );
  return error && { code: error.code, message: error.message };
}
