import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text } from 'react-native';
import { Dialog, ModalLayer } from '../../src/components/base';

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

test('uses a Modal in the scrolling content of a dialog', () => {
  render(
    <Dialog title="Assign" onClose={jest.fn()}>
      <Dialog title="Choose a person" onClose={jest.fn()} />
    </Dialog>,
  );

  expect(countModals()).toBe(2);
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
