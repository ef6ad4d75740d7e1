import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { AppText, Icon } from '../base';
import type { TouchableProps } from '../base/Touchable';
import { RequiredMark } from '../sheet/RuledBox';
import { InputFrame } from './InputFrame';
import { getLockControl } from './ReadOnlyInput';
import type { FormInput } from './useFormInput';

export function getCheckboxControl(input: FormInput): TouchableProps {
  const isChecked = input.value === true;
  const isReadOnly = input.access === 'readOnly';
  return (
    getLockControl(input) ?? {
      role: 'checkbox',
      'aria-label': input.label,
      'aria-checked': isChecked,
      'aria-disabled': isReadOnly,
      onPress: isReadOnly ? undefined : () => input.commitValue(!isChecked),
    }
  );
}

export function CheckboxInput({ input }: { input: FormInput }): React.JSX.Element {
  const isChecked = input.value === true;
  return (
    <InputFrame input={input} label={null} control={getCheckboxControl(input)}>
      <View style={[styles.row, input.isGridCell && styles.centered]}>
        <Icon
          name={isChecked ? 'check-box' : 'check-box-outline-blank'}
          size={26}
          color={isChecked ? colors.primary : colors.muted}
        />
        {!input.isGridCell && (
          <AppText variant="value" style={styles.label}>
            {input.definition.label}
            {input.isRequired && input.access !== 'readOnly' && <RequiredMark />}
          </AppText>
        )}
        {!input.isGridCell && input.access === 'locked' && (
          <Icon name="lock" size={14} color={colors.muted} />
        )}
      </View>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  centered: { justifyContent: 'center' },
  label: { flexShrink: 1 },
});
