import { isNumericField } from '@triplicate/form-engine';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText, Icon, type IconName } from '../base';
import { useFormViewContext } from '../form/FormViewContext';
import { VALUE_LINE_HEIGHT, VALUE_PADDING } from '../sheet/textMetrics';
import { type FormInput, type InputStatus, useFormInput } from './useFormInput';

interface ValueTextProps {
  input: InputStatus;
  /** Shown while there is no value. */
  placeholder: string;
  /** Hints at what a tap opens. */
  icon?: IconName;
}

export function getDisplayText(input: FormInput, placeholder: string): string {
  return input.text || (input.isMarkedMissing ? 'Required' : placeholder);
}

export function ValueText({ input, placeholder, icon }: ValueTextProps): React.JSX.Element {
  return (
    <View style={[styles.row, !input.isGridCell && styles.labelled]}>
      <CurrentValue input={input} placeholder={placeholder} />
      {icon && <Icon name={icon} size={20} />}
    </View>
  );
}

/** The only part of a calculated field that renders when its result changes. */
function CurrentValue({ input: status, placeholder }: ValueTextProps): React.JSX.Element {
  const { session } = useFormViewContext();
  const input = useFormInput(status);
  const { fieldId, columnId } = input.address;
  const isRightAligned = input.isGridCell && isNumericField(session.template, fieldId, columnId);
  const placeholderColor = input.isMarkedMissing ? 'danger' : 'muted';
  return (
    <AppText
      variant="value"
      color={input.text ? 'text' : placeholderColor}
      style={[styles.text, isRightAligned && styles.rightAligned]}
    >
      {getDisplayText(input, placeholder)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  labelled: { marginTop: 2 },
  text: { flex: 1, minWidth: 0, paddingVertical: VALUE_PADDING, lineHeight: VALUE_LINE_HEIGHT },
  rightAligned: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
