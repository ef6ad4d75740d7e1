import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text } from 'react-native';
import { ActionMenu, Dialog, ModalLayer, SelectField } from '../../src/components/base';

const nestedModalCount = Platform.OS === 'ios' ? 1 : 2;

function countModals() {
  return screen.UNSAFE_getAllByType(Modal).length;
}

test('nests no Modal on iOS for a dialog in a layer', () => {
  render(
    <ModalLayer title="Signature" onClose={jest.fn()}>
      <Dialog title="Discard?" onClose={jest.fn()} />
    </ModalLayer>,
  );

  expect(countModals()).toBe(nestedModalCount);
});

test('nests no Modal on iOS for the overlay of a dialog', () => {
  const overlay = <ModalLayer title="Sample answers" onClose={jest.fn()} />;

  render(<Dialog title="Test" overlay={overlay} onClose={jest.fn()} />);

  expect(countModals()).toBe(nestedModalCount);
});

describe('a picker in the scrolling content of a dialog', () => {
  function openPicker() {
    const onChange = jest.fn();
    render(
      <Dialog title="Assign" onClose={jest.fn()}>
        <SelectField
          label="Person"
          options={[{ value: 'ann', label: 'Ann' }]}
          value={null}
          onChange={onChange}
        />
      </Dialog>,
    );
    fireEvent.press(screen.getByRole('button', { name: /^Person/ }));
    return onChange;
  }

  test('nests no Modal on iOS', () => {
    openPicker();

    expect(countModals()).toBe(nestedModalCount);
  });

  test('reports the chosen option', () => {
    const onChange = openPicker();

    fireEvent.press(screen.getByRole('radio', { name: 'Ann' }));

    expect(onChange).toHaveBeenCalledWith('ann');
  });
});

describe('a menu in a layer', () => {
  function openMenu() {
    const onPress = jest.fn();
    render(
      <ModalLayer title="Route" onClose={jest.fn()}>
        <ActionMenu title="Rule" actions={[{ label: 'Remove', icon: 'delete', onPress }]} />
      </ModalLayer>,
    );
    fireEvent.press(screen.getByRole('button', { name: 'More actions for Rule' }));
    return onPress;
  }

  test('nests no Modal on iOS', () => {
    openMenu();

    expect(countModals()).toBe(nestedModalCount);
  });

  test('runs the chosen action once', () => {
    const onPress = openMenu();

    fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

test("closes a nested layer on the platform's back gesture", () => {
  const onClose = jest.fn();
  render(
    <ModalLayer title="Signature" onClose={jest.fn()}>
      <ModalLayer title="Discard?" onClose={onClose}>
        <Text>Keep signing</Text>
      </ModalLayer>
    </ModalLayer>,
  );

  const eventName = Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose';
  fireEvent(screen.getByText('Keep signing'), eventName);

  expect(onClose).toHaveBeenCalledTimes(1);
});
