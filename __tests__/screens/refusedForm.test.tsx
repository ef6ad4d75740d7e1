import { screen } from '@testing-library/react-native';
import { defineTemplate, renderEditor, submitForm } from '../support/editor';
import { enterText, pressButton } from '../support/renderApp';

test('submits a refused form after it has been corrected', async () => {
  const { server } = await renderEditor(
    defineTemplate([{ id: 'site', label: 'Site', type: 'text' }]),
  );
  await enterText('Site', 'Pump house');
  server.switches.refusal = { pathPart: '/submit', status: 422, code: 'invalidValue' };
  await pressButton('Submit');
  await pressButton(/Not accepted/);
  await screen.findByRole('button', { name: 'Form history' });
  server.switches.refusal = null;

  await pressButton('Correct it');
  await enterText('Site', 'Boiler house');

  expect((await submitForm(server)).values).toEqual({ site: 'Boiler house' });
});
