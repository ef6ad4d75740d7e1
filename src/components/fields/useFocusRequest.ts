import { useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, Keyboard, type TextInput, type View } from 'react-native';
import { RevealContext, useFormViewContext } from '../form/FormViewContext';
import type { InputStatus } from './useFormInput';

/**
 * Gives an input the focus when Next or the alert asks for it, and scrolls it into view. Returns
 * the ref for its box. An input without a text box closes the keyboard and shows the focus ring.
 */
export function useFocusRequest(
  { key, label, address: { fieldId }, isFocused, isFocusRequested }: InputStatus,
  textInputRef?: React.RefObject<TextInput | null>,
): React.RefObject<View | null> {
  const { session, viewStore } = useFormViewContext();
  const revealView = useContext(RevealContext);
  const boxRef = useRef<View>(null);

  useEffect(() => {
    if (!isFocusRequested) {
      return;
    }
    if (textInputRef?.current) {
      textInputRef.current.focus();
    } else {
      Keyboard.dismiss();
      AccessibilityInfo.announceForAccessibility(label);
    }
    viewStore.setState({ requestedAddress: null, focusedKey: key });
  }, [isFocusRequested, key, label, textInputRef, viewStore]);

  // `revealView` changes with the viewport's height, so this also runs when the keyboard opens.
  useEffect(() => {
    if (isFocused && !isFocusRequested) {
      revealView(boxRef.current);
    }
  }, [isFocused, isFocusRequested, revealView]);

  useEffect(() => {
    if (isFocused) {
      const { sections } = session.template.definition;
      const section = sections.find(({ fields }) => fields.some(({ id }) => id === fieldId));
      viewStore.setState({ activeSectionId: section?.id });
    }
  }, [isFocused, fieldId, session, viewStore]);

  // Otherwise a box that virtualisation mounts again would scroll the list back to itself.
  useEffect(
    () => () => {
      if (viewStore.getState().focusedKey === key) {
        viewStore.setState({ focusedKey: null, typingKey: null });
      }
    },
    [key, viewStore],
  );

  return boxRef;
}
