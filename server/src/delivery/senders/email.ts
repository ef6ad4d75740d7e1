import { DeliveryError, toDeliveryError } from '../DeliveryError';
import { recipientAddressSchema, type EmailConfig } from '../targetSchemas';
import type { Delivery, Sender } from './types';

function fillPlaceholders(text: string, delivery: Delivery): string {
  const values = new Map([
    ['form', delivery.templateName],
    ['title', delivery.formTitle],
    ['work order', delivery.workOrder],
    ['document', delivery.formatName],
    ['organisation', delivery.organisationName],
  ]);
  return text.replace(
    /\{([a-z ]+)\}/gi,
    (placeholder, name: string) => values.get(name.toLowerCase()) ?? placeholder,
  );
}

function getDefaultSubject({
  templateName,
  invoiceNumber,
  formTitle,
  workOrder,
}: Delivery): string {
  const documentName = invoiceNumber ? `Invoice ${invoiceNumber}` : templateName;
  return [...new Set([documentName, formTitle, workOrder])].filter(Boolean).join(' · ');
}

/** An invoice is always named, since its target's other documents share a custom subject. */
function getSubject({ subject }: EmailConfig, delivery: Delivery): string {
  if (!subject) {
    return getDefaultSubject(delivery);
  }
  const prefix = delivery.invoiceNumber ? `Invoice ${delivery.invoiceNumber} · ` : '';
  return prefix + fillPlaceholders(subject, delivery);
}

function getDefaultMessage(delivery: Delivery): string {
  return [
    'Hello,',
    `Please find attached: ${getDefaultSubject(delivery)}.`,
    delivery.organisationName,
  ].join('\n\n');
}

function toSmtpError(error: unknown): DeliveryError {
  if (!(error instanceof Error && 'responseCode' in error)) {
    return toDeliveryError(error);
  }
  if ('code' in error && error.code === 'EAUTH') {
    return new DeliveryError('authenticationFailed', error.message);
  }
  const isTransient = Number(error.responseCode) < 500;
  return new DeliveryError(isTransient ? 'remoteServerError' : 'refused', error.message);
}

export const sendEmail: Sender<EmailConfig> = async (config, delivery, { mailer, fromAddress }) => {
  const recipient = recipientAddressSchema.safeParse(delivery.recipientAddress);
  if (!recipient.success) {
    throw new DeliveryError(
      'invalidRecipient',
      `recipientAddress "${delivery.recipientAddress}" is not an email address`,
    );
  }
  try {
    await mailer.sendMail({
      messageId: `<${delivery.id}@${fromAddress.split('@').at(-1)}>`,
      from: { name: delivery.organisationName, address: fromAddress },
      replyTo: delivery.replyAddress ?? undefined,
      to: { name: '', address: recipient.data },
      subject: getSubject(config, delivery),
      text: config.message
        ? fillPlaceholders(config.message, delivery)
        : getDefaultMessage(delivery),
      attachments: delivery.files.map(({ fileName, contentType, content }) => ({
        filename: fileName,
        contentType,
        content,
      })),
    });
  } catch (error) {
    throw toSmtpError(error);
  }
};
