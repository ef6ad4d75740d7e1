import { screen } from '@testing-library/react-native';
import {
  defineTemplate,
  drawStroke,
  layOutArea,
  openFormAsCoworker,
  openSignaturePad,
  renderEditor,
  signField,
  submitForm,
} from '../../support/editor';
import { enterText, pressButton } from '../../support/renderApp';

const definition = defineTemplate(
  [
    { id: 'work', label: 'Work done', type: 'text', required: true },
    { id: 'note', label: 'Note', type: 'text' },
    { id: 'customer', label: 'Customer', type: 'signature' },
    { id: 'witness', label: 'Witness', type: 'signature', locksForm: false },
  ],
  { signLockedFieldIds: ['work'] },
);

async function renderFilledForm() {
  const app = await renderEditor(definition);
  await enterText('Work done', 'New pump');
  return app;
}

test('acceptance 4: tapping a sign-locked field shows it as read-only', async () => {
  await renderFilledForm();
  await signField('Customer');

  await pressButton('Work done: New pump, locked');

  expect(screen.getByText(/This answer is read-only/)).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('New pump')).toBeNull();
});

test('keeps a field outside the lock editable after signing', async () => {
  const { server } = await renderFilledForm();
  await signField('Customer');

  await enterText('Note', 'Return in March');

  expect((await submitForm(server)).values.note).toBe('Return in March');
});

test('locks nothing for a signature that does not lock the form', async () => {
  await renderFilledForm();

  await signField('Witness');

  expect(screen.getByLabelText('Work done')).toHaveDisplayValue('New pump');
});

test('shows the locked answers on the pad', async () => {
  await renderFilledForm();

  await openSignaturePad('Customer');

  expect(screen.getByText('New pump')).toBeOnTheScreen();
});

test('offers no pad while a locked field is missing', async () => {
  await renderEditor(definition);

  await pressButton('Customer: Tap to sign');

  expect(screen.getByText(/still empty or need correcting: Work done/)).toBeOnTheScreen();
});

test('unlocks the form when its owner clears the signature', async () => {
  await renderFilledForm();
  await signField('Customer');

  await pressButton('Clear Customer');
  await pressButton('Clear signature');

  expect(screen.getByLabelText('Work done')).toHaveDisplayValue('New pump');
});

test('offers a co-worker to send the form back instead of clearing the signature', async () => {
  const server = await openFormAsCoworker(definition, async () => {
    await enterText('Work done', 'New pump');
    await signField('Customer');
  });

  await pressButton('Clear Customer');
  expect(screen.queryByRole('button', { name: 'Clear signature' })).toBeNull();
  await pressButton('Send back to owner');

  await screen.findByText('No forms to process');
  const [form] = server.database.forms.values();
  expect(form.assigneeId).toBe(form.ownerId);
});

test('keeps the whole signature undistorted when the pad is rotated before saving', async () => {
  const { server } = await renderFilledForm();
  await openSignaturePad('Customer');
  await layOutArea('signature-pad-area', 800, 400);
  drawStroke('signature-pad', [
    [400, 100],
    [800, 300],
  ]);

  await layOutArea('signature-pad-area', 300, 600);
  await pressButton('Save signature');
  await screen.findByRole('img', { name: 'Customer, signed' });
  await submitForm(server);

  const [attachment] = server.database.attachments.values();
  expect(JSON.parse(Buffer.from(attachment.bytes).toString())).toEqual({
    width: 524,
    height: 274,
    strokes: [[12, 12, 512, 262]],
  });
});

test('keeps the strokes on the pad when storage fails', async () => {
  const { device } = await renderFilledForm();
  await openSignaturePad('Customer');
  drawStroke('signature-pad', [[50, 50]]);
  device.switches.setState({ isStorageFull: true });
  await pressButton('Save signature');
  await screen.findByText('The signature was not saved.');

  device.switches.setState({ isStorageFull: false });
  await pressButton('Save signature');

  expect(await screen.findByRole('img', { name: 'Customer, signed' })).toBeOnTheScreen();
});
