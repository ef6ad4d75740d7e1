import { QueryClientProvider, useMutation } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '../../src/components/base';
import { createQueryClient } from '../../src/hooks/useQueryClientForWorkspace';

function SaveButton({ mutationFn }: { mutationFn: () => Promise<void> }) {
  const mutation = useMutation({ mutationFn });
  return <Button label="Save" isLoading={mutation.isPending} onPress={mutation.mutate} />;
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});
afterEach(() => {
  jest.useRealTimers();
});

test('a button is busy before any timer fires, so it ignores the second tap of a double tap', async () => {
  const mutationFn = jest.fn(() => new Promise<void>(() => {}));
  render(
    <QueryClientProvider client={createQueryClient()}>
      <SaveButton mutationFn={mutationFn} />
    </QueryClientProvider>,
  );

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});
