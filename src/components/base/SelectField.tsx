import { useState } from 'react';
import { toggleItem } from '../../utils/toggleItem';
import type { FieldFrameProps } from './FieldFrame';
import { OptionPicker, type Option } from './OptionPicker';
import { PickerBox } from './PickerBox';

interface SelectProps<Value> extends FieldFrameProps {
  options: readonly Option<Value>[];
  placeholder?: string;
  emptyMessage?: string;
  disabled?: boolean;
}

function SelectControl<Value>({
  options,
  placeholder = 'Choose',
  emptyMessage,
  selectedValues,
  onSelect,
  isMultiple,
  ...boxProps
}: SelectProps<Value> & {
  selectedValues: readonly Value[];
  onSelect: (value: Value) => void;
  isMultiple?: boolean;
}): React.JSX.Element {
  const [isOpen, setIsOpen] = useState(false);
  const labels = options.filter(o => selectedValues.includes(o.value)).map(o => o.label);
  return (
    <>
      <PickerBox
        {...boxProps}
        valueText={labels.length > 0 ? labels.join(', ') : null}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          title={boxProps.label}
          onClose={() => setIsOpen(false)}
          {...{ options, selectedValues, onSelect, isMultiple, emptyMessage }}
        />
      )}
    </>
  );
}

/** To offer "none" or "all", include an option whose value is null. */
export function SelectField<Value>({
  value,
  onChange,
  ...selectProps
}: SelectProps<Value> & {
  value: NoInfer<Value> | null;
  onChange: (value: Value) => void;
}): React.JSX.Element {
  return <SelectControl {...selectProps} selectedValues={[value as Value]} onSelect={onChange} />;
}

export function MultiSelectField<Value>({
  values,
  onChange,
  ...selectProps
}: SelectProps<Value> & {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}): React.JSX.Element {
  return (
    <SelectControl
      {...selectProps}
      isMultiple
      selectedValues={values}
      onSelect={value => onChange(toggleItem(values, value))}
    />
  );
}
