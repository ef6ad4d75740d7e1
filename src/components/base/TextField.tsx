import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, sizes, spacing, typography } from '../../config/theme';
import { FieldFrame, inputBoxStyles, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** A control at the end of the box, such as an IconButton. */
  accessory?: React.ReactNode;
  inputStyle?: TextInputProps['style'];
  ref?: React.Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  icon,
  accessory,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): React.JSX.Element {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame {...{ label, isLabelHidden, hint, error, style }}>
      <View
        style={[
          inputBoxStyles.box,
          isFocused && inputBoxStyles.focused,
          Boolean(error) && inputBoxStyles.invalid,
          isFocused && Boolean(error) && inputBoxStyles.focusedInvalid,
          inputProps.readOnly && inputBoxStyles.readOnly,
          Boolean(accessory) && styles.boxWithAccessory,
        ]}
      >
        {icon && <Icon name={icon} color={colors.muted} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {Boolean(accessory) && <View style={styles.accessory}>{accessory}</View>}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxWithAccessory: { paddingRight: 0 },
  accessory: { marginVertical: -1 },
  input: {
    ...typography.value,
    flex: 1,
    minWidth: 0,
    // With the box's border, the field is as high as a button or a select field.
    minHeight: sizes.touchTarget - 2,
    padding: 0,
    color: colors.text,
    // The box shows the focus, so the input's own outline is removed.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
