import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { stackFields } from '../../../e2e/support/acceptanceTemplates';
import { BuilderContext } from '../../../src/components/builder/BuilderContext';
import { DragController } from '../../../src/components/builder/drag/DragController';
import { Inspector } from '../../../src/components/builder/inspector/Inspector';
import { addNewField, FIELD_TYPES } from '../../../src/components/builder/paletteItems';
import { BuilderSheet } from '../../../src/components/builder/sheet/BuilderSheet';
import { createBuilderStore } from '../../../src/services/builder/builderStore';
import { findField } from '../../../src/utils/templateEdits/selection';
import { describeLayout, timesheet } from '../../support/templateDrafts';

function renderBuilder(definition = timesheet) {
  const store = createBuilderStore({ name: 'Timesheet', description: '', definition });
  render(
    <GestureHandlerRootView>
      <BuilderContext value={{ store, dragController: new DragController(store) }}>
        <BuilderSheet subtitle="" />
        <Inspector record={{ id: 'id', versions: [] } as never} />
      </BuilderContext>
    </GestureHandlerRootView>,
  );
  return store;
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test.each(FIELD_TYPES)('labels a new %s field through its settings', type => {
  const store = renderBuilder();
  act(() => addNewField(store, type));

  fireEvent.changeText(screen.getByLabelText('Label'), 'Site');

  expect(findField(store.getState().draft.definition, 'site')).toMatchObject({
    type,
    label: 'Site',
  });
});

test('moves a field with the buttons', () => {
  const store = renderBuilder();
  pressButton('hours');
  pressButton('Position and size');

  pressButton('Move right');

  expect(describeLayout(store.getState().draft.definition)[0]).toBe('rate:6 hours:6 / total:6');
});

test('shows the lock that a locked formula implies', () => {
  renderBuilder();
  pressButton('total');
  fireEvent.press(screen.getByRole('switch', { name: 'Lock after the customer signs' }));

  pressButton('hours');

  expect(screen.getByRole('switch', { name: 'Lock after the customer signs' })).toBeChecked();
});

test.each([
  ['Move down', 0],
  ['Move up', 1],
])('swaps two sections with %s', (buttonName, sectionIndex) => {
  const store = renderBuilder();
  const getSectionIds = () => store.getState().draft.definition.sections.map(({ id }) => id);
  const sectionIds = getSectionIds();
  act(() => store.getState().selectItem({ kind: 'section', sectionId: sectionIds[sectionIndex] }));

  pressButton(buttonName);

  expect(getSectionIds().slice(0, 2)).toEqual([sectionIds[1], sectionIds[0]]);
});

test('first mounts only as many sections as fill the viewport', () => {
  const sections = Array.from({ length: 20 }, (_section, sectionIndex) => ({
    id: `section${sectionIndex}`,
    title: 'Checks',
    fields: stackFields(
      Array.from({ length: 10 }, (_field, fieldIndex) => ({
        id: `check${sectionIndex}x${fieldIndex}`,
        label: 'Check',
        type: 'text' as const,
      })),
    ),
  }));

  renderBuilder({ sections, signLockedFieldIds: [] });

  expect(screen.getAllByText('Check')).toHaveLength(30);
});
