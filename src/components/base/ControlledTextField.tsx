import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { PasswordField } from './PasswordField';
import { TextField, type TextFieldProps } from './TextField';

type ControlledTextFieldProps<Values extends FieldValues> = Omit<
  TextFieldProps,
  'defaultValue' | 'ref'
> &
  Pick<
    UseControllerProps<Values, FieldPathByValue<Values, string>>,
    'control' | 'name' | 'rules'
  > & {
    isPassword?: boolean;
  };

/** A TextField whose value and error belong to a react-hook-form form. */
export function ControlledTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  isPassword = false,
  ...fieldProps
}: ControlledTextFieldProps<Values>): React.JSX.Element {
  const { field, fieldState } = useController({ control, name, rules });
  const Input = isPassword ? PasswordField : TextField;
  return (
    <Input
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
