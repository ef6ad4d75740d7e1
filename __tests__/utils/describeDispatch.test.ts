import { describeResults } from '../../src/utils/describeDispatch';
import { describeImportError } from '../../src/utils/describeImport';

test('names the jobs that a bulk action did not change', () => {
  const results = [null, null, 'alreadyStarted', 'alreadySubmitted'].map(refusal => ({
    formId: '',
    refusal,
  }));

  expect(describeResults(results, 'recalled')).toEqual({
    title: '2 jobs recalled',
    refusalText: 'Not changed: 1 already submitted, 1 already started.',
  });
});

test('names the row that makes a file unreadable', () => {
  expect(describeImportError({ code: 'spreadsheetRowTooLong', details: { rowNumber: 7 } })).toMatch(
    /^Row 7 has more values/,
  );
});
