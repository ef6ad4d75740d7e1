import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RecoveryBoundary } from '../../src/components/status/RecoveryBoundary';

test('offers to continue after a rendering error, and then renders again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let isBroken = true;
  function Content() {
    if (isBroken) {
      throw new Error('Injected rendering error');
    }
    return <Text>Inbox</Text>;
  }
  render(
    <RecoveryBoundary onRecover={() => (isBroken = false)}>
      <Content />
    </RecoveryBoundary>,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(screen.getByText('Inbox')).toBeOnTheScreen();
  consoleError.mockRestore();
});
