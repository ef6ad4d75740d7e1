import { randomUUID } from 'node:crypto';
import type { FormValues } from '@triplicate/form-engine';
import { afterAll, describe, expect, test } from 'vitest';
import { buildDefinition, publishNextVersion } from '../support/fixtures';
import { createTestServer } from '../support/testServer';
import { buildInvoiceFormat, createWorkflowFixture } from '../workflows/workflowFixtures';
import { startSmtpServer } from './servers/smtpServer';

const smtp = await startSmtpServer();
const server = await createTestServer({ SMTP_URL: smtp.url });
afterAll(smtp.close);

const createAddress = () => `${randomUUID()}@example.test`;

async function deliverByEmail(config: object, values = {}, format = {}) {
  const org = await createWorkflowFixture(server);
  await org.routeToTarget({ kind: 'email', addresses: [], ...config }, { format });
  const form = await org.submit(values);
  await server.runJobs();
  return { org, form, deliveries: await org.getDeliveries(form.id) };
}

test('sends a PDF to each of two recipients', async () => {
  const addresses = [createAddress(), createAddress()];

  await deliverByEmail({ addresses }, {}, { kind: 'pdf' });

  const attachments = addresses.flatMap(smtp.getMessagesTo).flatMap(mail => mail.attachments);
  expect(attachments.map(file => file.content.toString('latin1', 0, 5))).toEqual([
    '%PDF-',
    '%PDF-',
  ]);
});

test('derives the Message-ID from the job, so that a retry repeats it', async () => {
  const address = createAddress();

  const { deliveries } = await deliverByEmail({ addresses: [address] });

  expect(smtp.getMessagesTo(address)[0].messageId).toBe(`<${deliveries[0].id}@example.test>`);
});

test('retries only the recipient that the server refused', async () => {
  const addresses = [`a${createAddress()}`, `b${createAddress()}`];
  smtp.refusedAddresses.add(addresses[1]);

  const { deliveries } = await deliverByEmail({ addresses });

  expect(deliveries).toMatchObject([
    { status: 'sent' },
    { status: 'queued', lastErrorCode: 'refused' },
  ]);
});

test('sends to the address in a form field', async () => {
  const address = createAddress();

  await deliverByEmail({ recipientFieldId: 'email' }, { email: ` ${address.toUpperCase()} ` });

  expect(smtp.getMessagesTo(address)).toHaveLength(1);
});

test('sends once to an address that is both fixed and in a form field', async () => {
  const address = createAddress();

  await deliverByEmail({ addresses: [address], recipientFieldId: 'email' }, { email: address });

  expect(smtp.getMessagesTo(address)).toHaveLength(1);
});

test('creates no job for a blank recipient field', async () => {
  const { deliveries } = await deliverByEmail({ recipientFieldId: 'email' });

  expect(deliveries).toEqual([]);
});

test('fails at once when a form field holds more than an address', async () => {
  const email = `${createAddress()}\nBcc: ${createAddress()}`;

  const { deliveries } = await deliverByEmail({ recipientFieldId: 'email' }, { email });

  expect(deliveries).toMatchObject([{ status: 'failed', lastErrorCode: 'invalidRecipient' }]);
});

test('resends to a corrected address', async () => {
  const recipientAddress = createAddress();
  const { org, deliveries } = await deliverByEmail({ recipientFieldId: 'email' }, { email: 'sam' });

  await org.admin.post(`/deliveries/${deliveries[0].id}/resend`, { recipientAddress });
  await server.runJobs();

  expect(smtp.getMessagesTo(recipientAddress)).toHaveLength(1);
});

test.each([undefined, '{title}'])('names the invoice in the subject %s', async subject => {
  const address = createAddress();
  const org = await createWorkflowFixture(server);
  const format = buildInvoiceFormat(org.template.id, 'a');
  await org.routeToTarget({ kind: 'email', addresses: [address], subject }, { format });

  await org.submit({ customer: 'Canal Mills', a: '50' });
  await server.runJobs();

  expect(smtp.getMessagesTo(address)[0].subject).toMatch(/^Invoice \S*1 · Canal Mills$/);
});

test("keeps a form's title as text in the subject", async () => {
  const address = createAddress();
  const config = { addresses: [address], subject: '{form} for {title}' };

  await deliverByEmail(config, { customer: 'Łódź <b> $& {form}' });

  expect(smtp.getMessagesTo(address)[0].subject).toBe('Service report for Łódź <b> $& {form}');
});

test("sends a test to the administrator and not to the target's recipients", async () => {
  const org = await createWorkflowFixture(server);
  const target = await org.createTarget({ kind: 'email', addresses: [createAddress()] });

  await org.admin.post(`/delivery-targets/${target.id}/test`);

  expect(smtp.getMessagesTo(org.admin.email)).toMatchObject([{ recipients: [org.admin.email] }]);
});

describe('an older form without the recipient field', () => {
  async function deliverOlderForm(values: FormValues) {
    const org = await createWorkflowFixture(server);
    await publishNextVersion(org.admin, org.template, buildDefinition([{ id: 'billing_email' }]));
    await org.routeToTarget({ kind: 'email', addresses: [], recipientFieldId: 'billing_email' });
    const form = await org.submit(values);
    await server.runJobs();
    return { org, deliveries: await org.getDeliveries(form.id) };
  }

  test('raises an alert if it holds an address in another field', async () => {
    const { deliveries } = await deliverOlderForm({ email: createAddress() });

    expect(deliveries).toMatchObject([{ status: 'failed', lastErrorCode: 'invalidRecipient' }]);
  });

  test('is sent to the address that an administrator enters', async () => {
    const recipientAddress = createAddress();
    const { org, deliveries } = await deliverOlderForm({ email: recipientAddress });

    await org.admin.post(`/deliveries/${deliveries[0].id}/resend`, { recipientAddress });
    await server.runJobs();

    expect(smtp.getMessagesTo(recipientAddress)).toHaveLength(1);
  });

  test('creates no job if it holds no address', async () => {
    expect((await deliverOlderForm({ customer: 'Canal Mills' })).deliveries).toEqual([]);
  });
});
