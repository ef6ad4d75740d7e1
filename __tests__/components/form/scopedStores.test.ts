import { compileTemplate } from '@triplicate/form-engine';
import { createStandInDevice } from '../../../dev/standIns/createStandInDevice';
import { type Scope, ScopedStores } from '../../../src/components/form/scopedStores';
import { createTrialSession } from '../../../src/services/editing/createTrialSession';
import { DRAWING, JOB_SHEET } from '../../support/sync/jobSheet';

const SCOPES: Scope[] = [
  'structure',
  'section:job',
  'section:empty',
  'field:hours',
  'field:total',
  'field:reason',
  'field:parts',
  'row:parts/first',
  'row:parts/second',
];

const FIRST_ROW = { id: 'first', cells: { name: 'Valve' } };
const SECOND_ROW = { id: 'second', cells: { name: 'Pump' } };

function subscribeToScopes() {
  const emptySection = { id: 'empty', title: 'Empty', showIf: 'serial = "X"', fields: [] };
  const session = createTrialSession({
    template: compileTemplate({ ...JOB_SHEET, sections: [...JOB_SHEET.sections, emptySection] }),
    platformAdapters: createStandInDevice().adapters,
    values: { customer: 'Acme', parts: [FIRST_ROW, SECOND_ROW] },
  });
  const scopedStores = new ScopedStores(session);
  session.store.subscribe((state, previous) => scopedStores.recordChange(previous, state));
  const notifiedScopes = new Set<Scope>();
  for (const scope of SCOPES) {
    scopedStores.getStore(scope).subscribe(() => notifiedScopes.add(scope));
  }
  function listNotifiedScopes() {
    notifiedScopes.clear();
    scopedStores.notifySubscribers();
    return SCOPES.filter(scope => notifiedScopes.has(scope));
  }
  return { session, listNotifiedScopes };
}

test('an edit notifies its field, its dependents and their section only', () => {
  const { session, listNotifiedScopes } = subscribeToScopes();
  session.setValue('hours', '2');
  session.closeSession();
  expect(listNotifiedScopes()).toEqual(['section:job', 'field:hours', 'field:total']);
});

test('an edit notifies a field that it makes required', () => {
  const { session, listNotifiedScopes } = subscribeToScopes();
  session.setValue('callback', true);
  session.closeSession();
  expect(listNotifiedScopes()).toEqual(['section:job', 'field:reason']);
});

test('an edit of a cell notifies no other row', () => {
  const { session, listNotifiedScopes } = subscribeToScopes();
  session.setValue('parts', [FIRST_ROW, { ...SECOND_ROW, cells: { name: 'Pumps' } }]);
  session.closeSession();
  expect(listNotifiedScopes()).toEqual(['section:job', 'field:parts', 'row:parts/second']);
});

test('removing a row notifies every scope', () => {
  const { session, listNotifiedScopes } = subscribeToScopes();
  session.setValue('parts', [SECOND_ROW]);
  session.closeSession();
  expect(listNotifiedScopes()).toEqual(SCOPES);
});

test('showing a section without fields notifies every scope', () => {
  const { session, listNotifiedScopes } = subscribeToScopes();
  session.setValue('serial', 'X');
  session.closeSession();
  expect(listNotifiedScopes()).toEqual(SCOPES);
});

test('a signature notifies every scope', async () => {
  const { session, listNotifiedScopes } = subscribeToScopes();
  await session.saveSignature('signature', DRAWING, null);
  expect(listNotifiedScopes()).toEqual(SCOPES);
});

test('becoming read-only notifies every scope', () => {
  const { session, listNotifiedScopes } = subscribeToScopes();
  session.store.setState({ isReadOnly: true });
  expect(listNotifiedScopes()).toEqual(SCOPES);
});

test('one notification covers every edit since the previous one', () => {
  const { session, listNotifiedScopes } = subscribeToScopes();
  session.setValue('hours', '2');
  session.setValue('callback', true);
  session.closeSession();
  expect(listNotifiedScopes()).toEqual([
    'section:job',
    'field:hours',
    'field:total',
    'field:reason',
  ]);
});

test('an edit is notified once', () => {
  const { session, listNotifiedScopes } = subscribeToScopes();
  session.setValue('hours', '2');
  session.closeSession();
  listNotifiedScopes();
  expect(listNotifiedScopes()).toEqual([]);
});
