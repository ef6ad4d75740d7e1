import {
  areValuesEqual,
  type FieldValue,
  isInvalidNumberInput,
  LIMITS,
  parseNumberInput,
  sanitizeText,
} from '@triplicate/form-engine';
import { useState } from 'react';
import { Keyboard, Platform, type TextInputProps } from 'react-native';
import { decimalSeparator } from '../../utils/decimalSeparator';
import { findAdjacentAddress } from '../form/focusOrder';
import { type FormViewContextValue, useFormViewContext } from '../form/FormViewContext';
import { recordBlur, requestFocus } from '../form/formViewStore';
import { type InputDefinition, isMultiline, setInputValue } from '../form/inputs';
import type { InputStatus } from './useFormInput';
import { useInputValue } from './useInputValue';

const MAX_NUMBER_TEXT_LENGTH = 100;

/** The decimal pads have no minus key. */
const SIGNED_NUMBER_KEYBOARD = Platform.select<TextInputProps['keyboardType']>({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'decimal-pad',
});

const TEXT_KEYBOARDS = {
  plain: { autoCapitalize: 'sentences' },
  email: { keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false },
  phone: { keyboardType: 'phone-pad' },
} as const satisfies Record<string, TextInputProps>;

function getKeyboardProps(definition: InputDefinition): TextInputProps {
  if (definition.type === 'number') {
    const unsignedKeyboard = definition.decimals === 0 ? 'number-pad' : 'decimal-pad';
    const allowsNegative = (definition.min ?? -1) < 0;
    return {
      keyboardType: allowsNegative ? SIGNED_NUMBER_KEYBOARD : unsignedKeyboard,
      autoCorrect: false,
      maxLength: MAX_NUMBER_TEXT_LENGTH,
    };
  }
  const textFormat = ('textFormat' in definition && definition.textFormat) || 'plain';
  return { ...TEXT_KEYBOARDS[textFormat], maxLength: LIMITS.textLength };
}

/** Has no thousands separators or symbols, so that editing it parses back to the same number. */
function getEditableText(definition: InputDefinition, value: FieldValue | null): string {
  if (isInvalidNumberInput(value)) {
    return value.invalidText;
  }
  if (typeof value !== 'string') {
    return '';
  }
  if (definition.type !== 'number') {
    return value;
  }
  const [integerDigits, typedDecimals = ''] = value.split('.');
  const decimals = typedDecimals.padEnd(
    definition.isCurrency ? (definition.decimals ?? 2) : 0,
    '0',
  );
  return decimals ? `${integerDigits}${decimalSeparator}${decimals}` : integerDigits;
}

/** Moves from the input with `key` to the next or previous one, or closes the keyboard. */
export function moveFocus(
  { session, viewStore }: FormViewContextValue,
  key: string,
  step: 1 | -1,
): void {
  const address = findAdjacentAddress(session.store.getState(), key, step);
  if (address) {
    requestFocus(viewStore, address);
  } else {
    Keyboard.dismiss();
  }
}

/** Returns the props of the text box of a text or number input. Each keystroke is stored. */
export function useTextEntry(input: InputStatus): TextInputProps {
  const context = useFormViewContext();
  const { session, viewStore } = context;
  const { definition, key } = input;
  const storedValue = useInputValue(input.address);
  // "12," stays on screen as typed although "12" is stored, unless a sync replaces the value.
  const [draft, setDraft] = useState<{ text: string; value: FieldValue | null } | null>(null);
  const isDraftCurrent = draft !== null && areValuesEqual(draft.value, storedValue);

  function changeText(typedText: string): void {
    // A one-line answer is edited in a multi-line text box while it is too long for its box.
    const text = sanitizeText(
      isMultiline(definition) ? typedText : typedText.replace(/\r?\n/g, ' '),
    );
    const value =
      definition.type === 'number' ? parseNumberInput(text, decimalSeparator) : text || null;
    setDraft({ text, value });
    if (viewStore.getState().typingKey !== key) {
      viewStore.setState({ typingKey: key });
    }
    setInputValue(session, input.address, value);
  }

  function finishEntry(): void {
    setDraft(null);
    recordBlur(viewStore, key);
    session.commitEdits();
  }

  const singleLineProps: TextInputProps = {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onSubmitEditing: () => moveFocus(context, key, 1),
  };

  return {
    ...getKeyboardProps(definition),
    ...(isMultiline(definition) ? { multiline: true } : singleLineProps),
    'aria-label': input.label,
    // The answers are about a customer, so the device owner's own details are no use.
    autoComplete: 'off',
    disableFullscreenUI: true,
    value: isDraftCurrent ? draft.text : getEditableText(definition, storedValue),
    onChangeText: changeText,
    onFocus: () => viewStore.setState({ focusedKey: key }),
    onBlur: finishEntry,
  };
}
