import { describeSyncErrorReason, getFormStatusLine } from '../../src/utils/describeForm';
import { buildFormSummary } from '../support/buildFormSummary';

test('shows the comment and approver of a returned form', () => {
  const rejection = { comment: 'Missing photo', byName: 'Priya Nair' };

  const line = getFormStatusLine(buildFormSummary({ state: 'returned', rejection }), false);

  expect(line.text).toBe('“Missing photo” · Priya Nair');
});

test('names the recipient of a hand-over that is queued offline', () => {
  const pendingAction = { kind: 'handOver', recipientName: 'Tom Becker' };

  const line = getFormStatusLine(buildFormSummary({ state: 'pendingSync', pendingAction }), true);

  expect(line.text).toBe('Sends to Tom Becker when you are back online');
});

test('flags an overdue form', () => {
  const line = getFormStatusLine(buildFormSummary({ dueDate: '2020-01-01' }), false);

  expect(line).toMatchObject({ needsAttention: true, text: expect.stringMatching(/^Was due/) });
});

test("shows the server's message for a refusal with an unknown code", () => {
  const syncError = { code: 'siteClosed', message: 'The site is closed', isRefusal: true };

  const line = getFormStatusLine(buildFormSummary({ syncError }), false);

  expect(line.text).toBe('Not accepted: The site is closed');
});

test('gives the reason of a refusal without repeating that it was refused', () => {
  const syncError = { code: 'attachmentsTooLarge', message: '', isRefusal: true };

  expect(describeSyncErrorReason(syncError)).toBe('The photos are over 20 MB. Remove some.');
});
