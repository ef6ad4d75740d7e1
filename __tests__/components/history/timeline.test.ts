import { buildTimeline } from '../../../src/components/history/timeline';

function createEntry(id, at, receivedAt) {
  return { id, at, receivedAt };
}

function listKeys(entries, events) {
  return buildTimeline(entries, events).map(item => item.key);
}

test('keeps the true order when the device clock is set back', () => {
  const entries = [
    createEntry('first', '2027-01-10T10:00:00Z', '2027-01-10T10:05:00Z'),
    createEntry('second', '2001-01-01T00:00:00Z', '2027-01-10T10:05:00Z'),
  ];

  expect(listKeys(entries, [])).toEqual(['second', 'first']);
});

test('orders a step after the entries that arrived with it and before unsynced ones', () => {
  const entries = [
    createEntry('synced', '2027-01-10T10:00:00Z', '2027-01-10T10:05:00Z'),
    createEntry('unsynced', '2027-01-10T10:01:00Z', null),
  ];

  expect(listKeys(entries, [{ at: '2027-01-10T10:05:00Z' }])).toEqual([
    'unsynced',
    'step:0',
    'synced',
  ]);
});

test('orders a queued step after unsynced entries', () => {
  const entries = [createEntry('unsynced', '2027-01-10T10:01:00Z', null)];

  expect(listKeys(entries, [{ at: null }])).toEqual(['step:0', 'unsynced']);
});
