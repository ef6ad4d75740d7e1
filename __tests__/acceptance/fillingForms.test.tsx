import { act, screen, waitFor, within } from '@testing-library/react-native';
import {
  damageCheckDefinition,
  orderDefinition,
  siteVisitDefinition,
} from '../../e2e/support/acceptanceTemplates';
import { VIEWPORTS } from '../../e2e/support/viewports';
import { chooseOption, renderEditor } from '../support/editor';
import { enterText, pressButton, setWindowSize } from '../support/renderApp';

beforeAll(() => setWindowSize(VIEWPORTS.tablet));

test('acceptance 2: Submit with a required field empty lists it and keeps the draft', async () => {
  const { server } = await renderEditor(siteVisitDefinition);
  await enterText('Notes', 'Gate code 4471');

  await pressButton('Submit');

  expect(await screen.findByText(/1 required field is empty.*Customer/)).toBeOnTheScreen();
  await pressButton('Back');
  await pressButton(/^Sync now/);
  await waitFor(() =>
    expect([...server.database.forms.values()]).toMatchObject([{ status: 'draft' }]),
  );
});

test('acceptance 3: a form submitted offline is pending, then moves to the archive', async () => {
  const { device } = await renderEditor(siteVisitDefinition);
  act(() => device.switches.setState({ isAirplaneMode: true }));
  await enterText('Customer', 'Oakwood School');
  await pressButton('Submit');
  const formCard = await screen.findByRole('button', { name: /Oakwood School/ });
  expect(within(formCard).getByText('Pending sync')).toBeOnTheScreen();

  act(() => device.switches.setState({ isAirplaneMode: false }));
  await pressButton(/^Sync now/);

  expect(await screen.findByText('No forms to process')).toBeOnTheScreen();
  await pressButton('Submitted');
  expect(await screen.findByRole('button', { name: /Oakwood School/ })).toBeOnTheScreen();
});

test('acceptance 5: a conditional section follows its answer and is cleared on submit', async () => {
  const { server } = await renderEditor(damageCheckDefinition);
  expect(screen.queryByLabelText('Cause')).toBeNull();

  await chooseOption('Damage found?', 'Yes');
  await enterText('Cause', 'Frost');
  await chooseOption('Damage found?', 'No');
  expect(screen.queryByLabelText('Cause')).toBeNull();
  await pressButton('Submit');

  await waitFor(() =>
    expect([...server.database.forms.values()]).toMatchObject([
      { submittedAt: expect.any(String) },
    ]),
  );
  expect([...server.database.forms.values()][0].values).toEqual({ damage: 'no' });
});

test('acceptance 6: a quantity of 12 at 5.00 with the discount formula shows 54.00', async () => {
  await renderEditor(orderDefinition);

  await enterText('Quantity', '12');
  await enterText('Price', '5.00');

  expect(await screen.findByText('54.00')).toBeOnTheScreen();
});
