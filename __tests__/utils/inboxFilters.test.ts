import {
  clearStaleFilters,
  EMPTY_INBOX_FILTERS,
  filterInbox,
  sortInbox,
} from '../../src/utils/inboxFilters';
import { buildFormSummary } from '../support/buildFormSummary';

const forms = [
  buildFormSummary({ id: 'hotel', title: 'Hôtel Müller', workOrder: 'WO-1', state: 'assigned' }),
  buildFormSummary({ id: 'van', title: 'Van 12', templateId: 'vehicle', templateName: 'Vehicle' }),
];

test.each([
  ['state', { state: 'assigned' }, ['hotel']],
  ['template', { templateId: 'vehicle' }, ['van']],
  ['work order', { workOrder: 'WO-1' }, ['hotel']],
  ['words in any order, without case or accents', { query: 'muller HOTEL' }, ['hotel']],
  ['all filters together', { query: 'van', state: 'assigned' }, []],
])('filters by %s', (_name, filters, expectedIds) => {
  const matches = filterInbox(forms, { ...EMPTY_INBOX_FILTERS, ...filters });

  expect(matches.map(form => form.id)).toEqual(expectedIds);
});

test('sorts returned forms first and pending forms last', () => {
  const sorted = sortInbox(
    ['pendingSync', 'draft', 'returned', 'assigned'].map(state => buildFormSummary({ state })),
  );

  expect(sorted.map(form => form.state)).toEqual(['returned', 'assigned', 'draft', 'pendingSync']);
});

test('sorts by due date, with undated forms last', () => {
  const sorted = sortInbox(
    [null, '2027-03-02', '2027-03-01'].map(dueDate => buildFormSummary({ dueDate })),
  );

  expect(sorted.map(form => form.dueDate)).toEqual(['2027-03-01', '2027-03-02', null]);
});

test('clears the filter of a work order whose last form has left', () => {
  const form = buildFormSummary({ workOrder: 'WO-2' });
  const filters = { ...EMPTY_INBOX_FILTERS, templateId: form.templateId, workOrder: 'WO-1' };

  expect(clearStaleFilters([form], filters)).toEqual({ ...filters, workOrder: null });
});

test('returns the same filters while each has a form', () => {
  const filters = { ...EMPTY_INBOX_FILTERS, workOrder: 'WO-1' };

  expect(clearStaleFilters([buildFormSummary({ workOrder: 'WO-1' })], filters)).toBe(filters);
});
