import { expect, test, vi } from 'vitest';
import { createOutputFixture, CUSTOMER_LIST_FORMAT } from '../outputs/outputFixtures';
import { createTestServer } from '../support/testServer';
import { runNextAttempt } from './deliveryFixtures';

const server = await createTestServer();
const sendMail = vi.spyOn(server.dependencies.mailer, 'sendMail');

const getAttachmentTexts = (address: string) =>
  server.sentMail
    .filter(mail => (mail.to as { address: string }).address === address)
    .map(mail => String(mail.attachments![0].content));

async function createEmailFixture() {
  const org = await createOutputFixture(server);
  await org.routeToTarget(
    { kind: 'email', addresses: [], recipientFieldId: 'email' },
    { format: { ...CUSTOMER_LIST_FORMAT, mergeByWorkOrder: true } },
  );
  async function resendForm(formId: string, recipientAddress: string) {
    const [job] = await org.getDeliveries(formId);
    await org.admin.post(`/deliveries/${job.id}/resend`, { recipientAddress });
  }
  return { ...org, resendForm };
}

test('gives a corrected address none of the other forms that named the wrong one', async () => {
  const { submit, resendForm } = await createEmailFixture();
  await submit({ job: 'WO-1', customer: 'Ann', email: 'none@example.test' });
  await server.runJobs();
  const { id } = await submit({ job: 'WO-1', customer: 'Bob', email: 'none@example.test' });
  sendMail.mockRejectedValueOnce(new Error('No such mailbox'));
  await server.runJobs();

  await resendForm(id, 'bob@example.test');
  await server.runJobs();

  expect(getAttachmentTexts('bob@example.test')).toEqual(['Bob']);
});

test('sends to an address that was corrected while an attempt to the old one ran', async () => {
  const { submit, resendForm } = await createEmailFixture();
  const { id } = await submit({ customer: 'Cy', email: 'wrong@example.test' });
  sendMail.mockRejectedValueOnce(new Error('Try again later'));
  await server.runJobs();

  sendMail.mockImplementationOnce(() => resendForm(id, 'cy@example.test'));
  await runNextAttempt(server, id);

  expect(getAttachmentTexts('cy@example.test')).toEqual(['Cy']);
});
