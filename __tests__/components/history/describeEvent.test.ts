import { describeEvent } from '../../../src/components/history/describeEvent';

const reassignment = {
  id: 1,
  kind: 'reassigned',
  at: '2027-03-01T10:00:00.000Z',
  userName: 'Olive Office',
  targetUserName: 'Bob Baker',
  comment: null,
  details: { previousAssigneeName: 'Ann Archer' },
} as const;

test('names the previous and the new assignee of a reassignment', () => {
  expect(describeEvent(reassignment)).toMatchObject({
    title: 'Reassigned to Bob Baker',
    detail: 'Previously with Ann Archer',
  });
});

test('gives a new job without a due date no detail', () => {
  expect(describeEvent({ ...reassignment, kind: 'assigned', details: {} }).detail).toBeUndefined();
});
