import { render, screen, userEvent } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ActionMenu } from '../../src/components/base';

function renderMenu() {
  const actions = [{ label: 'Recall', icon: 'undo' as const, onPress: jest.fn() }];
  render(<ActionMenu title="Job" actions={actions} />, { wrapper: SafeAreaProvider });
}

test('mounts no dialog before its first use', () => {
  renderMenu();

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('keeps its dialog mounted after a choice, so that iOS reports the dismissal', async () => {
  renderMenu();
  await userEvent.press(screen.getByRole('button', { name: 'More actions for Job' }));

  await userEvent.press(screen.getByRole('button', { name: 'Recall' }));

  expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
});
