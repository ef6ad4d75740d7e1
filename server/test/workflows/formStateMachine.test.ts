import { expect, test } from 'vitest';
import { canApplyAction, getNextStatus } from '../../src/workflows/formStateMachine';

test('distributes an approved form', () => {
  expect(getNextStatus('draft', 'submit', 'requestApproval', 'approve', 'distribute')).toBe(
    'distributed',
  );
});

test('returns a rejected form as assigned', () => {
  expect(getNextStatus('awaitingApproval', 'reject', 'returnToOwner')).toBe('assigned');
});

test('does not distribute a form that awaits approval', () => {
  expect(() => getNextStatus('awaitingApproval', 'distribute')).toThrow(
    'action distribute is not allowed in status awaitingApproval',
  );
});

test('does not submit a distributed form again', () => {
  expect(canApplyAction('distributed', 'submit')).toBe(false);
});
