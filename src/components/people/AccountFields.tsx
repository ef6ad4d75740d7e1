import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import {
  MIN_PASSWORD_LENGTH,
  validateEmail,
  validateName,
  validateNewPassword,
} from '../../utils/accountRules';
import { ControlledTextField, type TextFieldProps } from '../base';

type AccountFieldProps<Values extends FieldValues> = Pick<
  TextFieldProps,
  'label' | 'hint' | 'autoFocus' | 'autoComplete' | 'onSubmitEditing' | 'readOnly'
> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
};

export function NameField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): React.JSX.Element {
  return (
    <ControlledTextField
      rules={{ validate: validateName }}
      autoCapitalize="words"
      maxLength={200}
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): React.JSX.Element {
  return (
    <ControlledTextField
      rules={{ validate: validateEmail }}
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={254}
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): React.JSX.Element {
  return (
    <ControlledTextField
      rules={{ validate: validateNewPassword }}
      hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few words make a strong password.`}
      isPassword
      autoComplete="new-password"
      enterKeyHint="go"
      maxLength={200}
      {...props}
    />
  );
}
