import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import type { Field, TemplateDefinition } from '@triplicate/form-engine';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  createInMemoryServer,
  type InMemoryServer,
} from '../../dev/inMemoryServer/createInMemoryServer';
import type { Switches } from '../../dev/standIns/switches';
import { stackFields } from '../../e2e/support/acceptanceTemplates';
import { enterText, pressButton, renderApp } from './renderApp';

type FieldInput = Omit<Field, 'layout'>;

export const YES_NO_OPTIONS = [
  { value: 'yes', label: 'Yes' },
  { value: 'no', label: 'No' },
];

export function defineTemplate(
  fields: FieldInput[],
  overrides: Partial<TemplateDefinition> = {},
): TemplateDefinition {
  const sections = [{ id: 'details', title: 'Details', fields: stackFields(fields) }];
  return { sections, signLockedFieldIds: [], ...overrides };
}

/** Starts in the Inbox and ends in the editor. */
export async function createForm(templateName: string) {
  await userEvent.press((await screen.findAllByRole('button', { name: 'New form' }))[0]);
  await pressButton(new RegExp(templateName));
  await screen.findByRole('button', { name: 'Form history' });
}

/** Signs in on a new device and opens a new form of `definition`. */
export async function renderEditor(definition: TemplateDefinition, switches?: Partial<Switches>) {
  const server = createInMemoryServer();
  server.database.publishTemplate('Site visit', definition);
  const app = await renderApp({ server, switches });
  await createForm('Site visit');
  return app;
}

/** Presses Submit and returns the only form of the server once it has been submitted. */
export async function submitForm(server: InMemoryServer) {
  await pressButton('Submit');
  return waitFor(() => {
    const [form] = server.database.forms.values();
    expect(form.submittedAt).not.toBeNull();
    return form;
  });
}

/** The owner runs `fillForm` and hands the form over; the co-worker opens it on another device. */
export async function openFormAsCoworker(
  definition: TemplateDefinition,
  fillForm: () => Promise<void>,
) {
  const server = createInMemoryServer();
  server.database.publishTemplate('Site visit', definition);
  const owner = server.database.addUser('Sam Okafor');
  const coworker = server.database.addUser('Tom Becker');
  await renderApp({ server, user: owner });
  await createForm('Site visit');
  await fillForm();
  await pressButton('Send to co-worker');
  await pressButton(/Tom Becker/);
  await enterText('Note (optional)', 'Please finish');
  await pressButton('Send form');
  await screen.findByText('No forms to process');
  screen.unmount();

  await renderApp({ server, user: coworker });
  await pressButton(/Site visit/);
  await screen.findByRole('button', { name: 'Form history' });
  return server;
}

export async function chooseOption(label: string, option: string) {
  await userEvent.press(within(screen.getByLabelText(label)).getByRole('radio', { name: option }));
}

/** Jest has no layout engine, so a drawing area is told its size. */
export async function layOutArea(testID: string, width: number, height: number) {
  const layout = { x: 0, y: 0, width, height };
  fireEvent(await screen.findByTestId(testID), 'layout', { nativeEvent: { layout } });
}

/** `points` are in screen points within the drawing surface. */
export function drawStroke(gestureTestId: string, points: [number, number][]) {
  const events = points.map(([x, y]) => ({ x, y, state: State.ACTIVE }));
  act(() =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { ...events[0], state: State.BEGAN },
      ...events.slice(0, 1),
      ...events,
      { ...events[events.length - 1], state: State.END },
    ]),
  );
}

export async function openSignaturePad(label: string) {
  await pressButton(new RegExp(`^${label}: Tap to sign`));
  await layOutArea('signature-pad-area', 400, 200);
}

export async function signField(label: string) {
  await openSignaturePad(label);
  drawStroke('signature-pad', [
    [40, 120],
    [120, 60],
    [300, 130],
  ]);
  await pressButton('Save signature');
  await screen.findByRole('img', { name: `${label}, signed` });
}
