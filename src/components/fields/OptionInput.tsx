import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { Pill } from '../base';
import { getSelectedValues, isMultiSelect, toggleOption } from '../form/inputs';
import { fitsButtons } from './fitsButtons';
import { InputFrame } from './InputFrame';
import { TapInput } from './TapInputs';
import type { FormInput } from './useFormInput';

/** A few short options are one-tap buttons; longer lists and lookup lists open a picker. */
export function OptionInput({ input }: { input: FormInput }): React.JSX.Element {
  const { definition, value } = input;
  if (input.isGridCell || !fitsButtons(input.options)) {
    return (
      <TapInput
        input={input}
        placeholder={definition.lookup ? 'Search' : 'Choose'}
        icon={definition.lookup ? 'search' : 'expand-more'}
        onPress={() => input.openDialog({ kind: 'options', address: input.address })}
      />
    );
  }
  const isMultiple = isMultiSelect(definition);
  const selectedValues = getSelectedValues(value);
  return (
    <InputFrame input={input}>
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={input.label} style={styles.row}>
        {input.options.map(option => {
          const isSelected = selectedValues.includes(option.value);
          const checkIcon = isSelected ? 'check-box' : 'check-box-outline-blank';
          return (
            <Pill
              key={option.value}
              label={option.label}
              shape="box"
              role={isMultiple ? 'checkbox' : 'radio'}
              icon={isMultiple ? checkIcon : undefined}
              isSelected={isSelected}
              onPress={() => input.commitValue(toggleOption(definition, value, option.value))}
            />
          );
        })}
      </View>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
