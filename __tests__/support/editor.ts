import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import type { Field, TemplateDefinition } from '@triplicate/form-engine';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createInMemoryServer } from '../../dev/inMemoryServer/createInMemoryServer';
import type { Switches } from '../../dev/standIns/switches';
import { pressButton, renderApp } from './renderApp';

type FieldInput = Omit<Field, 'layout'>;

/** Gives each field a full-width row. */
export function stackFields(fields: FieldInput[]): Field[] {
  return fields.map((field, y) => ({ ...field, layout: { x: 0, y, w: 12, h: 1 } }));
}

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
  await pressButton(`${label}: Tap to sign`);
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
