import { isNumericField } from '@triplicate/form-engine';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText, Icon, type IconName } from '../base';
import { useFormViewContext } from '../form/FormViewContext';
import type { FormInput } from './useFormInput';

interface ValueTextProps {
  input: FormInput;
  /** Shown while there is no value. */
  placeholder: string;
  /** Hints at what a tap opens. */
  icon?: IconName;
}

export function getDisplayText(input: FormInput, placeholder: string): string {
  return input.text || (input.isMarkedMissing ? 'Required' : placeholder);
}

export function ValueText({ input, placeholder, icon }: ValueTextProps): React.JSX.Element {
  const { session } = useFormViewContext();
  const { fieldId, columnId } = input.address;
  const isRightAligned = input.isGridCell && isNumericField(session.template, fieldId, columnId);
  const placeholderColor = input.isMarkedMissing ? 'danger' : 'muted';
  return (
    <View style={[styles.row, !input.isGridCell && styles.labelled]}>
      <AppText
        variant="value"
        color={input.text ? 'text' : placeholderColor}
        style={[styles.text, isRightAligned && styles.rightAligned]}
      >
        {getDisplayText(input, placeholder)}
      </AppText>
      {icon && <Icon name={icon} size={20} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  labelled: { marginTop: 2 },
  text: { flex: 1, minWidth: 0 },
  rightAligned: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
