import type { StatusAppearance } from '../../config/labels';
import type { Schemas } from '../../services/api/apiTypes';
import { getFormHeading } from '../describeForm';
import { formatCount, formatRelativeDateTime, joinDetails } from '../format';
import { isWithheldInvoiceCode, WITHHELD_INVOICE_TEXTS } from '../outputs/describeOutputError';

export type DeliveryJob = Schemas['DeliveryJob'];

export const DELIVERY_FAILURE_TEXTS: Record<Schemas['DeliveryFailure']['code'], string> = {
  addressNotAllowed:
    'This address is on a private network. Whoever runs your Triplicate server has to allow it.',
  authenticationFailed: 'The user name, password or key was not accepted.',
  certificateInvalid: 'The server’s security certificate could not be verified.',
  connectionFailed: 'The server could not be reached.',
  hostNotFound: 'No server has this name. Check the spelling.',
  invalidRecipient: 'The email address is missing or not valid. Choose Resend to enter it.',
  ...WITHHELD_INVOICE_TEXTS,
  rateLimited: 'The service asked us to slow down.',
  reconnectRequired: 'The drive is not connected. Open the target and choose Connect.',
  redirected: 'The web address has moved. Enter its new address.',
  refused: 'The receiving server refused it. Check the address or folder.',
  remoteServerError: 'The receiving server had a problem.',
  renderingFailed: 'The document could not be created. Check its output format.',
  storageFull: 'There is no space left at the destination.',
  targetDeleted: 'Its delivery target has been deleted.',
  timeout: 'The server took too long to answer.',
  tlsUnavailable: 'The server does not offer an encrypted connection.',
  unknown: 'Something unexpected went wrong.',
};

export function getDeliveryAppearance({ status, lastErrorCode }: DeliveryJob): StatusAppearance {
  if (status === 'sent') {
    return { label: 'Sent', tone: 'success', icon: 'check' };
  }
  if (isWithheldInvoiceCode(lastErrorCode)) {
    return { label: 'Withheld', tone: 'danger', icon: 'error-outline' };
  }
  if (status === 'failed') {
    return { label: 'Failed', tone: 'danger', icon: 'error-outline' };
  }
  return lastErrorCode
    ? { label: 'Retrying', tone: 'warning', icon: 'schedule' }
    : { label: 'Sending', tone: 'info', icon: 'send' };
}

export function getDeliveryFormHeading({
  formTitle,
  templateName,
  workOrder,
}: DeliveryJob): string {
  return getFormHeading({ title: formTitle, templateName, workOrder });
}

export function describeDestination(job: DeliveryJob): string {
  if (isWithheldInvoiceCode(job.lastErrorCode)) {
    return `${job.formatName} not issued`;
  }
  return `${job.formatName} to ${job.recipientAddress || job.targetName || 'the archive'}`;
}

/** Says when the job finished or runs next, and how many attempts it has taken. */
export function describeProgress(job: DeliveryJob): string {
  if (job.finishedAt) {
    const outcome = job.status === 'sent' ? 'Sent' : 'Stopped';
    return joinDetails(
      `${outcome} ${formatRelativeDateTime(job.finishedAt)}`,
      job.attempts > 1 && formatCount(job.attempts, 'attempt'),
    );
  }
  return job.lastErrorCode && job.nextAttemptAt
    ? joinDetails(
        `Next try ${formatRelativeDateTime(job.nextAttemptAt)}`,
        `${job.attempts} of ${job.maxAttempts} attempts used`,
      )
    : `Waiting since ${formatRelativeDateTime(job.createdAt)}`;
}

export function describeAlerts(
  latestJob: DeliveryJob,
  alertCount: number,
): { title: string; body: string } {
  return {
    title: `${formatCount(alertCount, 'delivery', 'deliveries')} failed`,
    body: `${getDeliveryFormHeading(latestJob)}: ${describeDestination(latestJob)}`,
  };
}
