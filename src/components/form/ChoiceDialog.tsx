import { Button, OptionPicker } from '../base';
import { LookupPicker, type LookupSelection } from '../lookups/LookupPicker';
import { useFormViewContext, useSessionSelector } from './FormViewContext';
import type { InputAddress } from './formViewStore';
import {
  commitInputValue,
  getInputDefinition,
  getInputState,
  getSelectedValues,
  isMultiSelect,
  requireField,
  setInputValue,
  toggleOption,
} from './inputs';

interface ChoiceDialogProps {
  address: InputAddress;
  onClose: () => void;
}

/** The picker of an option input: its own options, or the rows of its lookup list. */
export function ChoiceDialog({ address, onClose }: ChoiceDialogProps): React.JSX.Element {
  const { session } = useFormViewContext();
  const inputState = useSessionSelector(state => getInputState(state.formState, address));
  const definition = getInputDefinition(session, address);
  const value = inputState?.value ?? null;
  const isMultiple = isMultiSelect(definition);
  const pickerProps = {
    title: definition.label,
    selectedValues: getSelectedValues(value),
    onClose,
  };

  function selectOption(optionValue: string): void {
    const newValue = isMultiple ? toggleOption(definition, value, optionValue) : optionValue;
    commitInputValue(session, address, newValue);
  }

  function clearValue(): void {
    commitInputValue(session, address, null);
    onClose();
  }

  /** The session ignores a fill whose target is locked. */
  function selectLookupRow(selection: LookupSelection): void {
    for (const { targetId, value: fillValue } of selection.fills) {
      const target =
        address.rowId === undefined ? { fieldId: targetId } : { ...address, columnId: targetId };
      setInputValue(session, target, fillValue);
    }
    selectOption(selection.value);
  }

  if (definition.lookup) {
    return (
      <LookupPicker
        {...pickerProps}
        binding={definition.lookup}
        targets={requireField(session, address.fieldId).columns ?? session.template.fields}
        onSelect={selectLookupRow}
        onClear={clearValue}
      />
    );
  }
  return (
    <OptionPicker
      {...pickerProps}
      options={
        inputState?.options.map(option => ({ value: option.value, label: option.label })) ?? []
      }
      isMultiple={isMultiple}
      emptyMessage="No option applies to your other answers yet."
      onSelect={selectOption}
      footer={
        value !== null &&
        !isMultiple && <Button label="Clear" variant="secondary" onPress={clearValue} />
      }
    />
  );
}
