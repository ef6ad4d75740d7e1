import { type FieldValue, getFieldState } from '@triplicate/form-engine';
import { Keyboard } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useFormViewContext, useSessionSelector, useViewSelector } from '../form/FormViewContext';
import { type FormDialog, getInputKey, type InputAddress } from '../form/formViewStore';
import {
  commitInputValue,
  getInputAccess,
  getInputDefinition,
  getInputState,
  type InputAccess,
  type InputDefinition,
  type InputState,
} from '../form/inputs';
import { describeInputIssue } from './describeInputIssue';

export interface FormInputProps extends InputAddress {
  /** Counted from 1, for a cell's accessibility label. */
  rowNumber?: number;
  /** A cell of the paper table, whose label is in the header row. */
  isGridCell?: boolean;
}

/** Everything that a control needs to show and edit one field or table cell. */
export interface FormInput extends InputState {
  address: InputAddress;
  key: string;
  definition: InputDefinition;
  /** Unique within the form, for screen readers. */
  label: string;
  /** The value as people read it. */
  text: string;
  access: InputAccess;
  isRequired: boolean;
  isGridCell: boolean;
  isFocused: boolean;
  isFocusRequested: boolean;
  isMarkedMissing: boolean;
  issueText: string | null;
  /** Closes the keyboard, for a control that is tapped rather than typed in. */
  endTyping: () => void;
  commitValue: (value: FieldValue | null) => void;
  openDialog: (dialog: FormDialog) => void;
}

/** Subscribes to one input only, so that an edit elsewhere does not render it. */
export function useFormInput({
  rowNumber,
  isGridCell = false,
  ...address
}: FormInputProps): FormInput | null {
  const { session, viewStore, formatValue } = useFormViewContext();
  const key = getInputKey(address);
  const [inputState, access] = useSessionSelector(
    useShallow(
      state =>
        [getInputState(state.formState, address), getInputAccess(state, address.fieldId)] as const,
    ),
  );
  const view = useViewSelector(
    useShallow(state => ({
      isFocused: state.focusedKey === key,
      isTyping: state.typingKey === key,
      isChecked: state.hasCheckedAnswers || state.visitedKeys.has(key),
      isFocusRequested:
        state.requestedAddress !== null && getInputKey(state.requestedAddress) === key,
    })),
  );
  if (!inputState) {
    return null;
  }

  const { value, issue, warning, options, isMissing } = inputState;
  const definition = getInputDefinition(session, address);
  const isCell = address.rowId !== undefined;
  // The column total carries the currency symbol, as on a printed invoice.
  const displayDefinition = isGridCell ? omitCurrencySymbol(definition) : definition;

  function endTyping(): void {
    Keyboard.dismiss();
    viewStore.setState({ focusedKey: null });
  }

  return {
    value,
    issue,
    warning,
    options,
    isMissing,
    address,
    key,
    definition,
    access,
    isGridCell,
    label: isCell ? `${definition.label}, row ${rowNumber}` : definition.label,
    text: formatValue(displayDefinition, value),
    isRequired: isCell
      ? definition.required === true
      : getFieldState(session.store.getState().formState, address.fieldId).isRequired,
    isFocused: view.isFocused,
    isFocusRequested: view.isFocusRequested,
    isMarkedMissing: isMissing && view.isChecked && !view.isTyping,
    issueText: issue && !view.isTyping ? describeInputIssue(definition, issue) : null,
    endTyping,
    commitValue: newValue => {
      endTyping();
      commitInputValue(session, address, newValue);
    },
    openDialog: dialog => {
      endTyping();
      viewStore.setState({ dialog });
    },
  };
}

export function omitCurrencySymbol(definition: InputDefinition): InputDefinition {
  return definition.isCurrency
    ? { ...definition, isCurrency: false, decimals: definition.decimals ?? 2 }
    : definition;
}
