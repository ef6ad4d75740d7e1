import { EMPTY_ARCHIVE_FILTERS, filterCachedArchive } from '../../src/utils/archiveFilters';
import { buildFormSummary } from '../support/buildFormSummary';

const forms = [
  buildFormSummary({ title: 'Müller', workOrder: 'WO-1041' }),
  buildFormSummary({ title: 'Ada', workOrder: null }),
];

test.each([
  ['', ['Müller', 'Ada']],
  ['muller wo-1', ['Müller']],
  ['10', ['Müller']],
  ['da', []],
])('searches the forms on the device for "%s" as the server does', (query, expectedTitles) => {
  const matches = filterCachedArchive(forms, { ...EMPTY_ARCHIVE_FILTERS, query });

  expect(matches.map(form => form.title)).toEqual(expectedTitles);
});
