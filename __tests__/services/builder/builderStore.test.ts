import { createBuilderStore } from '../../../src/services/builder/builderStore';
import { timesheet } from '../../support/templateDrafts';

function createStore() {
  return createBuilderStore({ name: 'Timesheet', description: '', definition: timesheet });
}

test('undoes consecutive keystrokes in one step', () => {
  const store = createStore();
  ['D', 'Da', 'Day'].forEach(name => store.getState().editDraft({ name }, { mergeKey: 'name' }));

  store.getState().undoEdit();

  expect(store.getState().draft.name).toBe('Timesheet');
});

test('redoes an undone edit', () => {
  const store = createStore();
  store.getState().editDraft({ name: 'Day sheet' });
  store.getState().undoEdit();

  store.getState().redoEdit();

  expect(store.getState().draft.name).toBe('Day sheet');
});

test('restores the selection with an undone edit', () => {
  const store = createStore();
  store.getState().selectItem({ kind: 'field', fieldId: 'miles' });
  store
    .getState()
    .editDefinition(definition => ({ ...definition, sections: [] }), { selection: null });

  store.getState().undoEdit();

  expect(store.getState().selection).toEqual({ kind: 'field', fieldId: 'miles' });
});

test('records no undo step for an edit that changes nothing', () => {
  const store = createStore();

  store.getState().editDefinition(definition => ({ ...definition }));

  expect(store.getState().past).toEqual([]);
});
