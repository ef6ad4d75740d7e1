import { fireEvent, screen } from '@testing-library/react-native';
import { createInMemoryServer } from '../../dev/inMemoryServer/createInMemoryServer';
import { pressButton, renderApp } from '../support/renderApp';
import { JOB_SHEET } from '../support/sync/jobSheet';

test('a double tap on a template creates one draft', async () => {
  const server = createInMemoryServer();
  server.database.publishTemplate('Job sheet', JOB_SHEET);
  await renderApp({ server });
  await pressButton('New form');
  const card = await screen.findByRole('button', { name: /Job sheet/ });

  fireEvent.press(card);
  fireEvent.press(card);

  await screen.findByRole('button', { name: 'Form history' });
  await pressButton('Back');
  expect(await screen.findAllByRole('button', { name: 'Delete Job sheet' })).toHaveLength(1);
});
