import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { parseServerUrl } from '../../utils/serverUrl';
import { ControlledTextField } from '../base';

interface ServerAddressFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** Pass the submitted text through `parseServerUrl`. */
export function ServerAddressField<Values extends FieldValues>(
  props: ServerAddressFieldProps<Values>,
): React.JSX.Element {
  return (
    <ControlledTextField
      {...props}
      label="Server address"
      hint="Your administrator can tell you this address."
      placeholder="forms.company.com"
      icon="dns"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      rules={{
        validate: text =>
          parseServerUrl(text) !== null || 'Enter an address such as forms.company.com.',
      }}
    />
  );
}
