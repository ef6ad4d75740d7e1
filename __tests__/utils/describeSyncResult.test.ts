import { describeSyncResult } from '../../src/utils/describeSyncResult';

const unchangedResult = {
  trigger: 'manual',
  errorCode: null,
  submittedCount: 0,
  handedOverCount: 0,
  failedCount: 0,
  receivedCount: 0,
  returnedCount: 0,
  conflictCount: 0,
};

test('returns no notice for an automatic run without changes', () => {
  expect(describeSyncResult({ ...unchangedResult, trigger: 'automatic' })).toBeNull();
});

test('confirms a manual run without changes', () => {
  expect(describeSyncResult(unchangedResult).title).toBe('Everything is up to date');
});

test('lists each kind of change', () => {
  const notice = describeSyncResult({ ...unchangedResult, submittedCount: 2, receivedCount: 1 });

  expect(notice.title).toBe('2 forms submitted · 1 form received');
});

test('reports a failed form ahead of the forms that were sent', () => {
  const notice = describeSyncResult({ ...unchangedResult, submittedCount: 2, failedCount: 1 });

  expect(notice).toEqual({
    tone: 'danger',
    title: '1 form could not be sent',
    message: '2 forms submitted',
  });
});
