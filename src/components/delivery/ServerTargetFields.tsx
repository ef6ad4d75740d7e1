import { useController, type Control } from 'react-hook-form';
import {
  createSigningSecret,
  type FtpSecurity,
  type TargetFormValues,
} from '../../utils/workflow/targetForm';
import type { Target } from '../../utils/workflow/targetKinds';
import {
  Banner,
  Card,
  Checkbox,
  ControlledTextField,
  IconButton,
  SelectField,
  type Option,
} from '../base';

interface ServerTargetFieldsProps {
  control: Control<TargetFormValues>;
  storedSecretNames: Target['storedSecretNames'];
}

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

const SECURITY_OPTIONS: Option<FtpSecurity>[] = [
  {
    value: 'explicitTls',
    label: 'Encrypted (FTPS)',
    description: 'Explicit TLS, which most servers use',
  },
  {
    value: 'implicitTls',
    label: 'Encrypted from the start',
    description: 'Implicit TLS, usually on port 990',
  },
  { value: 'none', label: 'Not encrypted', description: 'Plain FTP' },
];

const STORED_SECRET_PLACEHOLDER = 'Saved. Type here to replace it.';

export function FtpTargetFields({
  control,
  storedSecretNames,
}: ServerTargetFieldsProps): React.JSX.Element {
  const { field: security } = useController({ control, name: 'security' });
  const hasPassword = storedSecretNames.includes('password');
  return (
    <>
      <Card title="Server">
        <ControlledTextField
          control={control}
          name="host"
          label="Server name"
          placeholder="ftp.example.com"
          inputMode="url"
          {...VERBATIM_INPUT}
        />
        <ControlledTextField
          control={control}
          name="username"
          label="User name"
          {...VERBATIM_INPUT}
        />
        <ControlledTextField
          control={control}
          name="password"
          label="Password"
          isPassword
          autoComplete="new-password"
          placeholder={hasPassword ? STORED_SECRET_PLACEHOLDER : undefined}
          hint={hasPassword ? 'Enter it again if you change the server name.' : undefined}
        />
        <ControlledTextField
          control={control}
          name="directory"
          label="Folder (optional)"
          hint="It is created if it does not exist."
          {...VERBATIM_INPUT}
        />
      </Card>
      <Card title="Connection">
        <SelectField
          label="Security"
          options={SECURITY_OPTIONS}
          value={security.value}
          onChange={security.onChange}
        />
        {security.value === 'none' && (
          <Banner
            tone="warning"
            isInline
            message="Others on the network can read the password and the documents."
          />
        )}
        <ControlledTextField
          control={control}
          name="port"
          label="Port (optional)"
          placeholder={security.value === 'implicitTls' ? '990' : '21'}
          inputMode="numeric"
        />
        {security.value !== 'none' && (
          <ControlledTextField
            control={control}
            name="trustedCertificate"
            label="Server certificate (optional)"
            hint="Only for a server with a self-signed certificate: paste the text of its .pem file."
            multiline
            {...VERBATIM_INPUT}
          />
        )}
      </Card>
    </>
  );
}

export function WebhookTargetFields({
  control,
  storedSecretNames,
}: ServerTargetFieldsProps): React.JSX.Element {
  const { field: signingSecret } = useController({ control, name: 'signingSecret' });
  const { field: removal } = useController({ control, name: 'isAuthorizationRemoved' });
  const hasAuthorization = storedSecretNames.includes('authorization');
  const getPlaceholder = (name: Target['storedSecretNames'][number]): string | undefined =>
    storedSecretNames.includes(name) ? STORED_SECRET_PLACEHOLDER : undefined;
  return (
    <Card title="Service">
      <ControlledTextField
        control={control}
        name="url"
        label="Web address"
        placeholder="https://"
        inputMode="url"
        {...VERBATIM_INPUT}
      />
      <ControlledTextField
        control={control}
        name="signingSecret"
        label="Signing secret"
        hint="Copy it to the service, which uses it to check that a document came from you. It is not shown again."
        placeholder={getPlaceholder('signingSecret')}
        selectTextOnFocus
        accessory={
          <IconButton
            icon="autorenew"
            label="Generate a new secret"
            onPress={() => signingSecret.onChange(createSigningSecret())}
          />
        }
        {...VERBATIM_INPUT}
      />
      {!removal.value && (
        <ControlledTextField
          control={control}
          name="authorization"
          label="Authorization header (optional)"
          hint={
            hasAuthorization
              ? 'Enter it again if you change the server in the web address.'
              : 'Only if the service asks for one, such as “Bearer” followed by its key.'
          }
          placeholder={getPlaceholder('authorization')}
          isPassword
          autoComplete="new-password"
        />
      )}
      {(hasAuthorization || removal.value) && (
        <Checkbox
          label="Remove the saved Authorization header"
          value={removal.value}
          onChange={removal.onChange}
        />
      )}
    </Card>
  );
}
