import type { Delivery, SenderContext } from '../../src/delivery/senders/types';

export const REPORT_FILE = {
  fileName: 'Report Łódź 東京.pdf',
  contentType: 'application/pdf',
  content: Buffer.from([0x25, 0x50, 0x44, 0x46, 0x0d, 0x0a, 0x00, 0xff]),
};

export function createDelivery(overrides: Partial<Delivery> = {}): Delivery {
  return {
    id: '0b0c5f0e-5d0a-4c53-9d6b-0a4f2f0c1a11',
    formId: '7f1c1d52-2f0e-4f0b-8f53-6f6f4c1b2a22',
    recipientAddress: null,
    files: [REPORT_FILE],
    organisationName: 'Northfield Heating',
    replyAddress: null,
    templateName: 'Service report',
    formatName: 'Report PDF',
    invoiceNumber: null,
    formTitle: 'Harbour View Hotel',
    workOrder: 'WO-2041',
    ...overrides,
  };
}

export function createSenderContext(overrides: Partial<SenderContext> = {}): SenderContext {
  return {
    mailer: { sendMail: async () => {} },
    fromAddress: 'forms@triplicate.example',
    allowedHosts: ['127.0.0.1'],
    secrets: {},
    signal: AbortSignal.timeout(60_000),
    ...overrides,
  };
}
