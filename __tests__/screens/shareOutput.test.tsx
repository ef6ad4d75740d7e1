import { screen, waitFor } from '@testing-library/react-native';
import { createInMemoryServer } from '../../dev/inMemoryServer/createInMemoryServer';
import { VIEWPORTS } from '../../e2e/support/viewports';
import { chooseOption, createForm, defineTemplate, submitForm } from '../support/editor';
import { pressButton, renderApp, setWindowSize } from '../support/renderApp';

function createServerWithPdf() {
  const server = createInMemoryServer();
  server.app.get('/forms/:id/outputs', context => context.json([]));
  server.app.get('/forms/:id/pdf', context =>
    context.body('%PDF-1.7', 200, {
      'Content-Type': 'application/pdf',
      'Content-Disposition': 'attachment; filename="Site visit.pdf"',
    }),
  );
  server.database.publishTemplate(
    'Site visit',
    defineTemplate([{ id: 'site', label: 'Site', type: 'text' }]),
  );
  return server;
}

test("passes a submitted form's PDF to the share sheet", async () => {
  setWindowSize(VIEWPORTS.tablet);
  const { server, device } = await renderApp({ server: createServerWithPdf() });
  await createForm('Site visit');
  await submitForm(server);
  await pressButton('Submitted');
  await pressButton(/Site visit/);
  await screen.findByLabelText('View');
  await chooseOption('View', 'Documents');

  await pressButton(/^Share /);

  await waitFor(() =>
    expect(device.outputs.sharedDocuments).toMatchObject([
      { fileName: 'Site visit.pdf', mimeType: 'application/pdf' },
    ]),
  );
});
