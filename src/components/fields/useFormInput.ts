import { type FieldValue, getFieldState } from '@triplicate/form-engine';
import { Keyboard } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { EditSessionState } from '../../services/editing/EditSession';
import { useFormViewContext, useScopedSelector, useViewSelector } from '../form/FormViewContext';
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
import { getInputScope } from '../form/scopedStores';
import { describeInputIssue } from './describeInputIssue';
import { useInputValue } from './useInputValue';

export interface FormInputProps extends InputAddress {
  /** Counted from 1, for a cell's accessibility label. */
  rowNumber?: number;
  /** A cell of the paper table, whose label is in the header row. */
  isGridCell?: boolean;
}

/** Everything about one field or table cell except its value, so most keystrokes leave it as is. */
export interface InputStatus extends Omit<InputState, 'value'> {
  address: InputAddress;
  key: string;
  definition: InputDefinition;
  /** Unique within the form, for screen readers. */
  label: string;
  access: InputAccess;
  isEmpty: boolean;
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

/** Everything that a control needs to show and edit one field or table cell. */
export interface FormInput extends InputStatus {
  value: FieldValue | null;
  /** The value as people read it. */
  text: string;
}

type StoredStatus = Omit<InputState, 'value'> &
  Pick<InputStatus, 'access' | 'isEmpty'> & {
    isFieldRequired: boolean;
  };

function selectStoredStatus(state: EditSessionState, address: InputAddress): StoredStatus | null {
  const inputState = getInputState(state.formState, address);
  if (!inputState) {
    return null;
  }
  const { value, issue, warning, options, isMissing } = inputState;
  return {
    issue,
    warning,
    options,
    isMissing,
    isEmpty: value === null,
    isFieldRequired: getFieldState(state.formState, address.fieldId).isRequired,
    access: getInputAccess(state, address.fieldId),
  };
}

/** Subscribes to the status of one input. Returns null for a cell whose row has been removed. */
export function useInputStatus({
  rowNumber,
  isGridCell = false,
  ...address
}: FormInputProps): InputStatus | null {
  const { session, viewStore } = useFormViewContext();
  const key = getInputKey(address);
  const storedStatus = useScopedSelector(
    getInputScope(address),
    useShallow(state => selectStoredStatus(state, address)),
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
  if (!storedStatus) {
    return null;
  }

  const { isFieldRequired, ...status } = storedStatus;
  const { issue, isMissing } = status;
  const definition = getInputDefinition(session, address);
  const isCell = address.rowId !== undefined;

  function endTyping(): void {
    Keyboard.dismiss();
    viewStore.setState({ focusedKey: null });
  }

  return {
    ...status,
    address,
    key,
    definition,
    isGridCell,
    label: isCell ? `${definition.label}, row ${rowNumber}` : definition.label,
    isRequired: isCell ? definition.required === true : isFieldRequired,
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

/** Adds the value to `status`. The calling component renders on each change of that value. */
export function useFormInput(status: InputStatus): FormInput {
  const { formatValue } = useFormViewContext();
  const value = useInputValue(status.address);
  const { definition, isGridCell } = status;
  // The column total carries the currency symbol, as on a printed invoice.
  const displayDefinition = isGridCell ? omitCurrencySymbol(definition) : definition;
  return { ...status, value, text: formatValue(displayDefinition, value) };
}

export function omitCurrencySymbol(definition: InputDefinition): InputDefinition {
  return definition.isCurrency
    ? { ...definition, isCurrency: false, decimals: definition.decimals ?? 2 }
    : definition;
}
